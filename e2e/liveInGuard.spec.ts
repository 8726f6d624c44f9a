import { expect, test } from './support/fixtures';

test('a guard who presses Panic at home gets no siren and no overlay', async ({
  openApp,
  town,
}) => {
  const phone = await openApp('liveinguard', '/security');
  const guard = await openApp('guard', '/alarms');
  await expect(phone.getButton('Panic')).toBeVisible();
  const silencedResponse = phone.page.waitForResponse(
    async (response) =>
      response.url().includes('/security/open-incidents') &&
      response.request().method() === 'GET' &&
      (await response.json()).isSilenced,
  );

  await town.callApi('liveinguard', 'POST', '/security/panic', {});

  await silencedResponse;
  await expect.poll(() => guard.deviceCalls).toContain('siren on');
  await expect(phone.page.getByRole('alertdialog')).toBeHidden();
  expect(phone.deviceCalls).not.toContain('siren on');
});
