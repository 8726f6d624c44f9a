import { expect, test } from './support/fixtures';

const SEARCH_LABEL = 'Code, plate, guest or house';

test.use({ townOptions: { language: 'en', features: [] } });

test('a taxi pass takes two taps, and the guard finds it by house', async ({ openApp }) => {
  const owner = await openApp('owner');
  await owner.pressButton('Taxi');
  await owner.pressButton('Let the taxi in');
  await expect(owner.getText('Active · one-time')).toBeVisible();

  const guard = await openApp('guard', '/gate');
  await guard.getInput(SEARCH_LABEL).fill('12');
  await guard.pressButton('Mark used');

  await expect(owner.getText('Used · one-time')).toBeVisible();
});

test('an entry and its exit, both made offline, reach the manager’s log', async ({ openApp }) => {
  const guard = await openApp('guard', '/gate');
  await guard.getInput(SEARCH_LABEL).fill('12');
  await expect(guard.getText(/To house 12.* without a pass/).first()).toBeVisible();
  await guard.setOffline(true);
  await guard.restartApp('/gate');
  await guard.pressButton('Emergency services');
  await guard.getInput('House number or street').fill('12');
  await guard.page.getByRole('dialog').getByText('House 12', { exact: true }).click();

  await guard.restartApp('/pass-entries/inside');
  await guard.page.getByRole('button', { name: 'Exit', exact: true }).click();
  await expect(guard.getText('No visitors inside')).toBeVisible();
  await guard.restartApp('/gate');
  await expect(guard.getText('Not sent yet')).toBeVisible();
  await guard.setOffline(false);
  await expect(guard.getText('Not sent yet')).toBeHidden();

  const manager = await openApp('manager', '/pass-entries');
  await expect(manager.getText(/House 12\s+Left \d\d:\d\d/)).toBeVisible();
  const download = await manager.shareFile('Export to Excel');
  expect(download.suggestedFilename()).toMatch(/\.xlsx$/);
});

test('a guard sees a car as soon as the household registers it', async ({ openApp }) => {
  const guard = await openApp('guard', '/gate');
  await guard.getInput(SEARCH_LABEL).fill('7o15');
  const owner = await openApp('owner', '/cars/new');

  await owner.getInput('Car plate').fill('КА 7015 ОМ');
  await owner.pressButton('Save');

  await expect(guard.getText('Car of house 12')).toBeVisible();
});

test('a phone whose clock is a day ahead admits a valid pass offline', async ({
  openApp,
  town,
}) => {
  await town.callApi('owner', 'POST', '/passes', {
    type: 'one_time',
    kind: 'taxi',
    guestName: 'Taxi',
  });
  const guard = await openApp('guard', '/gate');
  await guard.page.clock.setSystemTime(Date.now() + 24 * 3_600_000);
  await guard.restartApp('/gate');
  await guard.getInput(SEARCH_LABEL).fill('taxi');
  await expect(guard.getButton('Mark used')).toBeVisible();

  await guard.setOffline(true);
  await guard.restartApp('/gate');
  await guard.getInput(SEARCH_LABEL).fill('taxi');

  await expect(guard.getButton('Mark used')).toBeVisible();
});
