import { expect, test } from './support/fixtures';

test.use({ townOptions: { language: 'en', features: [] } });

test('the first answer to a walk-in reaches the guard and the entry log', async ({ openApp }) => {
  const owner = await openApp('owner');
  const resident = await openApp('resident', '/more');
  const guard = await openApp('guard', '/gate');
  await guard.pressButton(/Visitor without a pass/);
  await guard.pressButton('House: Choose');
  await guard.page.getByRole('dialog').getByRole('textbox').fill('12');
  await guard.page.getByRole('dialog').getByText('House 12', { exact: true }).click();
  await guard.getInput('Guest’s name').fill('Flower delivery');
  await guard.pressButton('Ask the household');
  await expect(owner.getText('Flower delivery').last()).toBeVisible();

  await resident.pressButton('Let in');

  await expect(guard.page.getByText(/The visit is in the entry log/)).toBeVisible();
  await expect(owner.getButton('Let in')).toBeHidden();
  await guard.pressButton('Done');
  await expect(guard.getText('House 12 · Approved by the house')).toBeVisible();
});

test('a cancelled request leaves the screen of the household', async ({ openApp, town }) => {
  const fields = { houseId: town.houseIds['12'], guestName: 'Courier' };
  const request = await town.callApi('guard', 'POST', '/entry-requests', fields);
  const owner = await openApp('owner');
  const guard = await openApp('guard', `/entry-requests/${request.id}`);
  await expect(owner.getButton('Let in')).toBeVisible();

  await guard.pressButton('Cancel request');
  await guard.pressButton('Yes, cancel');

  await expect(owner.getButton('Let in')).toBeHidden();
});
