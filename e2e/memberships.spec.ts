import { expect, test } from './support/fixtures';
import { readSignInCode } from './support/town';

test.use({ townOptions: { language: 'en', features: ['memberships'] } });

test('a family switches houses in two taps, also offline and across a restart', async ({
  openApp,
}) => {
  const phone = await openApp('twohouses');
  await expect(phone.getButton(/^Switch · House 17.*waiting/)).toBeVisible();
  await phone.setOffline(true);

  await phone.pressButton(/^Switch/);
  await phone.selectChoice(/House 18/);

  await expect(phone.getButton(/^Switch · House 18/)).toBeVisible();
  await phone.restartApp();
  await expect(phone.getButton(/^Switch · House 18/)).toBeVisible();
});

test('a guard at home hears a panic and opens it as the guard', async ({ openApp, town }) => {
  const phone = await openApp('liveinguard', '/more');
  await expect(phone.getButton(/^Switch · House 19/)).toBeVisible();

  await town.callApi('owner', 'POST', '/security/panic', {});

  await expect.poll(() => phone.deviceCalls).toContain('siren on');
  await phone.pressButton(/Panic · House 12/);
  await expect(phone.page).toHaveURL(/\/incidents\//);
  await phone.pressButton('Responding');
  await phone.pressButton('Back');
  await expect(phone.page.getByRole('heading', { name: 'Gate' })).toBeVisible();
});

test('a walk-in for the other house is answered without switching', async ({ openApp, town }) => {
  const phone = await openApp('twohouses');
  await expect(phone.getButton(/^Switch · House 17/)).toBeVisible();
  const fields = { houseId: town.houseIds['18'], guestName: 'Courier' };
  const { id } = await town.callApi('guard', 'POST', '/entry-requests', fields);

  await phone.pressButton('Let in');

  await expect
    .poll(() => town.callApi('guard', 'GET', `/entry-requests/${id}`))
    .toMatchObject({ status: 'approved' });
});

test('a link adds a house, and its end returns to the first one', async ({ openApp, town }) => {
  const { code } = await town.callApi<{ code: string }>('neighbour', 'POST', '/invites', {
    role: 'resident',
  });
  const phone = await openApp('resident', `/join/${code}`);

  await phone.pressButton('Join');
  await expect(phone.getButton(/^Switch · House 14/)).toBeVisible();
  const [, member] = await town.listItems('neighbour', '/members');
  await town.callApi('neighbour', 'DELETE', `/members/${member?.id}`);

  await expect(phone.getText('Sosnovyi Bir · House 12')).toBeVisible();
  await expect(phone.getButton(/^Switch/)).toBeHidden();
});

test('a link opened while signed out adds a house after the sign-in', async ({ openApp, town }) => {
  const { code } = await town.callApi<{ code: string }>('neighbour', 'POST', '/invites', {
    role: 'resident',
  });
  const { email } = town.logins.resident;
  const phone = await openApp(null, `/join/${code}`);
  await phone.getInput('E-mail').fill(email);
  await phone.pressButton('Send code');
  const signInCode = await readSignInCode(phone.page.request, email);
  await phone.getInput('Code from the e-mail').fill(signInCode);

  await phone.pressButton('Join');

  await expect(phone.getButton(/^Switch · House 14/)).toBeVisible();
});

test('the end of the only membership signs out and says why', async ({ openApp, town }) => {
  const phone = await openApp('resident');
  await expect(phone.page.getByRole('tab', { name: 'More' })).toBeVisible();

  await town.callApi('owner', 'DELETE', `/members/${town.logins.resident.id}`);

  await expect(phone.getText(/has ended your access/)).toBeVisible();
});
