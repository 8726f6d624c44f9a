import { expect, test } from './support/fixtures';

test.use({ townOptions: { language: 'en', features: [] } });

test('a guard’s test alarm reaches their phone', async ({ openApp }) => {
  const phone = await openApp('guard', '/alarms');

  await phone.pressButton(/Test the siren/);
  await phone.pressButton('Send a test alarm');

  await expect
    .poll(() => phone.deviceCalls, { timeout: 40_000 })
    .toContain('receivePush Test alarm');
});
