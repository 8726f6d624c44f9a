import { expect, test } from './support/fixtures';
import { readSignInCode } from './support/town';

test.use({ townOptions: { language: 'en', features: ['service_requests'] } });

test("the next user of a phone gets none of the previous user's data or pushes", async ({
  openApp,
  town,
  request,
}) => {
  const phone = await openApp('owner');
  await expect(phone.getButton(/Requests.*\d open/)).toBeVisible();
  await expect.poll(() => phone.deviceCalls.join()).toContain('registerPush');
  // Offline, the server is not told of the sign-out and still has the owner's push token.
  await phone.setOffline(true);
  await phone.selectTab('More');
  await phone.pressButton('Sign out');
  await phone.pressDialogButton('Sign out');
  await expect(phone.getButton('Continue with e-mail')).toBeVisible();
  await phone.setOffline(false);

  const { email } = town.logins.guard;
  await phone.pressButton('Continue with e-mail');
  await phone.getInput('E-mail').fill(email);
  await phone.pressButton('Send code');
  const registration = phone.page.waitForResponse(
    (response) => !!response.request().postData()?.includes('pushToken'),
  );
  await phone.getInput('Code from the e-mail').fill(await readSignInCode(request, email));
  await registration;
  await town.callApi('manager', 'POST', '/posts', { title: 'For residents', body: 'News.' });
  await town.callApi('neighbour', 'POST', '/security/panic', {});

  const listPushes = () => phone.deviceCalls.filter((call) => call.startsWith('receivePush'));
  await expect.poll(listPushes).toContain('receivePush Panic · House 14');
  expect(listPushes()).not.toContain('receivePush For residents');
  await expect(phone.page.getByText(/Olena/)).toHaveCount(0);
});

test('Home opens filled at a cold start while the server is silent', async ({ openApp }) => {
  const phone = await openApp('owner');
  await expect(phone.getButton(/Requests.*\d open/)).toBeVisible();
  await phone.page.route('**/{home,me,posts*}', () => undefined);

  await phone.restartApp();

  await expect(phone.getButton(/Requests.*\d open/)).toBeVisible({ timeout: 14_000 });
});
