import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import type { Town } from './support/town';
import type { PassEntryResponse, PassResponse } from '../src/http/generated/api.schemas';

const SEARCH_LABEL = 'Code, plate, guest or house';

test.use({ townOptions: { language: 'en', features: [] } });

function createPass(town: Town): Promise<PassResponse> {
  const fields = { type: 'one_time', guestName: 'Taras Melnyk', plate: 'ВС 1234 НІ' };
  return town.callApi<PassResponse>('owner', 'POST', '/passes', fields);
}

function listEntries(town: Town): Promise<PassEntryResponse[]> {
  return town.listItems<PassEntryResponse>('guard', '/pass-entries');
}

async function scanToken(guard: Phone, token: string): Promise<void> {
  await guard.pressButton('Scan a pass');
  await guard.getInput('QR text').fill(token);
  await guard.getInput('QR text').press('Enter');
}

async function restartOffline(guard: Phone): Promise<void> {
  await expect(guard.getText(/List updated/)).toBeVisible();
  await guard.setOffline(true);
  await guard.restartApp('/gate');
}

test('a one-time pass admits only once', { tag: '@acceptance' }, async ({ openApp, town }) => {
  const owner = await openApp('owner', '/passes/new');
  await owner.getInput('Guest’s name').fill('Taras Melnyk');
  await owner.pressButton('Create pass');
  const code = await owner.getText(/^\d{3} \d{3}$/).innerText();

  const guard = await openApp('guard', '/gate');
  await guard.getInput(SEARCH_LABEL).fill(code);
  await guard.pressButton('Mark used');
  await expect(owner.getText('Used · one-time')).toBeVisible();

  await expect(guard.getInput(SEARCH_LABEL)).toBeEmpty();
  await guard.getInput(SEARCH_LABEL).fill(code);
  await expect(guard.getText('Don’t let in')).toBeVisible();
  const [pass] = await town.listItems('owner', '/passes?state=past');
  const response = await town.sendRequest('guard', 'POST', `/passes/${pass?.id}/entries`, {});
  expect(await response.json()).toMatchObject({ code: 'pass_used' });
});

test(
  'offline, a pass shows its QR code and booking is disabled',
  { tag: '@acceptance' },
  async ({ openApp, town }) => {
    await createPass(town);
    const facility = { name: 'Tennis court', slotMinutes: 60, openFrom: '08:00', openTo: '20:00' };
    await town.callApi('manager', 'POST', '/facilities', facility);
    const phone = await openApp('owner', '/passes');
    await expect(phone.getText('Taras Melnyk')).toBeVisible();
    await phone.restartApp('/bookings');
    await phone.page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(3).click();
    await phone.selectChoice('18:00');
    const bookButton = phone.getButton(/^Book .+18:00/);
    await expect(bookButton).toBeEnabled();

    await phone.setOffline(true);
    await expect(bookButton).toBeDisabled();
    await expect(phone.getText(/You’re offline/)).toBeVisible();

    await phone.restartApp('/passes');
    await phone.pressButton(/Taras Melnyk/);
    await expect(phone.page.getByRole('img', { name: 'QR code of the pass' })).toBeVisible();
    await expect(phone.getText('You’re offline. This pass still works.')).toBeVisible();
  },
);

test('a guest pass is shared in three taps from Home', async ({ openApp }) => {
  const phone = await openApp('resident');

  await phone.pressButton('Guest pass');
  await phone.getInput('Guest’s name').fill('Taras Melnyk');
  await phone.pressButton('Create pass');
  const download = await phone.shareFile('Share with guest');

  expect(download.suggestedFilename()).toBe('picture.png');
});

test('a revoked guest can be invited again', async ({ openApp, town }) => {
  const pass = await createPass(town);
  const phone = await openApp('resident', `/passes/${pass.id}`);
  await phone.pressButton('Revoke');
  await phone.pressButton('Revoke pass');

  await phone.pressButton('Invite again');
  await phone.pressButton('Create pass');

  await expect(phone.getText('Active · one-time')).toBeVisible();
  expect(await town.listItems('owner', '/passes?state=active')).toMatchObject([
    { guestName: pass.guestName, plate: pass.plate },
  ]);
});

test('a guard admits a guest with a scan and one tap', async ({ openApp, town }) => {
  const pass = await createPass(town);
  const guard = await openApp('guard', '/gate');

  await scanToken(guard, pass.token);
  await guard.pressButton('Mark used');

  await expect(guard.getText('House 12 · One-time · ВС 1234 НІ')).toBeVisible();
});

test('a pass used offline stays refused after a restart and after the queue is sent', async ({
  openApp,
  town,
}) => {
  const pass = await createPass(town);
  const guard = await openApp('guard', '/gate');
  await restartOffline(guard);
  await scanToken(guard, pass.token);
  await guard.pressButton('Mark used');
  await expect(guard.getText('Not sent yet')).toBeVisible();

  await restartOffline(guard);
  await guard.getInput(SEARCH_LABEL).fill('bc1234hi');
  await expect(guard.getText('Don’t let in')).toBeVisible();

  await guard.setOffline(false);
  await expect(guard.getText('Not sent yet')).toBeHidden();
  expect(await listEntries(town)).toMatchObject([{ isOffline: true, flagReason: null }]);

  await restartOffline(guard);
  await scanToken(guard, pass.token);
  await expect(guard.getText(/^Used on/)).toBeVisible();
});

test('an offline entry on a revoked pass is flagged for guard and house', async ({
  openApp,
  town,
}) => {
  const pass = await createPass(town);
  const guard = await openApp('guard', '/gate');
  await restartOffline(guard);
  await town.callApi('owner', 'POST', `/passes/${pass.id}/revoke`);
  await guard.getInput(SEARCH_LABEL).fill(pass.code);
  await guard.pressButton('Mark used');
  await expect(guard.getText('Not sent yet')).toBeVisible();

  await guard.setOffline(false);

  const owner = await openApp('owner', `/passes/${pass.id}`);
  await expect(guard.getText(/Let in offline: the pass was revoked/)).toBeVisible();
  await expect(owner.getText(/Let in offline: the pass was revoked/)).toBeVisible();
});
