import { expect, test } from './support/fixtures';

const HOUR_MS = 3_600_000;

test.use({ townOptions: { language: 'en', features: [] } });

test('an outage stays on Home until the manager ends it', async ({ openApp }) => {
  const resident = await openApp('resident');
  const manager = await openApp('manager', '/outages');

  await manager.pressButton('Announce an outage');
  await manager.selectChoice('Water');
  await manager.pressButton('Announce');
  await expect(resident.getButton(/Water outage.*Until about/)).toBeVisible();

  await manager.pressButton(/Water outage/);
  await manager.pressButton('End outage');
  await manager.pressButton('Yes, end it');

  await expect(resident.getButton(/Water outage/)).toBeHidden();
});

test('an outage opens from Home offline after a cold start', async ({ openApp, town }) => {
  await town.callApi('manager', 'POST', '/outages', {
    kind: 'power',
    description: 'A tree fell on the line.',
    expectedEndAt: new Date(Date.now() + HOUR_MS).toISOString(),
  });
  const phone = await openApp('owner');
  await expect(phone.getButton(/Power outage/)).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.pressButton(/Power outage/);

  await expect(phone.getText('A tree fell on the line.')).toBeVisible();
});
