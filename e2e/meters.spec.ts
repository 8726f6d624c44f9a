import { readFileSync } from 'node:fs';

import { createPhoto, expect, test } from './support/fixtures';
import type { Town } from './support/town';

test.use({ townOptions: { language: 'en', features: [] } });

async function createWaterMeter(town: Town): Promise<string> {
  const meter = { utility: 'water', initialValue: '100' };
  return (await town.callApi('owner', 'POST', '/meters', meter)).id;
}

test('an owner registers a meter and a resident submits its reading', async ({ openApp }) => {
  const owner = await openApp('owner', '/meters');
  await owner.getButton('Add a meter').first().click();
  await owner.getInput('Starting reading (optional)').fill('100');
  await owner.pressButton('Save');

  const resident = await openApp('resident', '/meters');
  await resident.pressButton('Submit reading');
  await resident.getInput('Reading').fill('112,5');
  await expect(resident.getText('12,5 m³')).toBeVisible();
  await resident.pressButton('Attach');
  await resident.pickFiles('Choose from gallery', [createPhoto('meter.png')]);
  await resident.pressButton('Send');

  await expect(owner.getText(/all readings are in/)).toBeVisible();
  await owner.pressButton('Water');
  await expect(owner.getButton(/112,5 · With photo.*12,5 m³/)).toBeVisible();
});

test('a lower and unusual reading is accepted after both confirmations', async ({
  openApp,
  town,
}) => {
  await createWaterMeter(town);
  const phone = await openApp('owner', '/meters');

  await phone.pressButton('Submit reading');
  await phone.getInput('Reading').fill('90');
  await phone.pressButton('Send');
  await phone.pressButton('It was replaced');
  await phone.pressButton('Send');
  await phone.pressButton('Yes, it’s right');

  await phone.pressButton('Water');
  await expect(phone.getText('90 · Meter replaced')).toBeVisible();
});

test('a manager sees a house leave the missing list', async ({ openApp, town }) => {
  const meterId = await createWaterMeter(town);
  const manager = await openApp('manager', '/meters');
  await expect(manager.getButton(/House 12.*Missing: water/)).toBeVisible();

  await town.callApi('owner', 'POST', `/meters/${meterId}/readings`, { value: '110' });

  await expect(manager.getText('Everyone has submitted')).toBeVisible();
});

test('a manager corrects a reading', async ({ openApp, town }) => {
  const meterId = await createWaterMeter(town);
  await town.callApi('owner', 'POST', `/meters/${meterId}/readings`, { value: '110' });
  const manager = await openApp('manager', '/meters');

  await manager.selectTab('All houses');
  await manager.pressButton(/House 12/);
  await manager.pressButton(/^Water/);
  await manager.pressButton(/10 m³/);
  await manager.pressButton('Correct reading');
  await manager.getInput('Reading').fill('108');
  await manager.pressButton('Save');

  await expect(manager.getText('108 · Corrected')).toBeVisible();
});

test('a manager sets the reminder day', async ({ openApp }) => {
  const manager = await openApp('manager', '/meters');

  await manager.pressButton(/Monthly reminder.*Off/);
  await manager.page.getByLabel('When to remind').selectOption('25');
  await manager.pressButton('Save');

  await expect(manager.getButton(/Monthly reminder.*On day 25 of the month/)).toBeVisible();
});

test('a manager exports the month as a workbook', async ({ openApp, town }) => {
  await createWaterMeter(town);
  const manager = await openApp('manager', '/meters');

  const download = await manager.shareFile('Export to Excel');

  expect(readFileSync(await download.path(), 'latin1')).toContain('xl/workbook.xml');
});
