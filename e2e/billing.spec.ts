import { expect, test } from './support/fixtures';
import { createCsvFile } from './support/spreadsheets';

test.use({ townOptions: { language: 'en', features: [] } });

test('a month is billed from a tariff and an imported reading, then undone', async ({
  openApp,
  town,
}) => {
  await town.callApi('owner', 'POST', '/meters', { utility: 'water', initialValue: '100' });
  const manager = await openApp('manager', '/tariffs');
  await manager.getButton('New tariff').first().click();
  await manager.selectChoice('Water');
  await manager.selectChoice('By meter');
  await manager.getInput('Rate, ₴').fill('41,2');
  await manager.pressButton('Save');
  await expect(manager.getButton(/Water.*41,20/)).toBeVisible();

  const [tariff] = await town.listItems<{ id: string; validFrom: string }>('manager', '/tariffs');
  const importer = await openApp('manager', `/meters/import-readings?period=${tariff?.validFrom}`);
  await importer.pickFiles('Choose a file', [createCsvFile('a.csv', ['Будинок;Вода', '12;112,5'])]);
  await importer.pressButton('Save readings: 1');
  await expect(importer.getText('Readings saved')).toBeVisible();

  const office = await openApp('manager', '/bills');
  await office.pressButton('Bill the month');
  await office.pressButton('Publish 1 bill');
  const owner = await openApp('owner', '/bills');
  await owner.pressButton(/Water.*515,00/);
  await expect(owner.getText('12,5 m³ × 41,20')).toBeVisible();

  await office.pressButton('Runs and imports');
  await office.pressButton(/Billing run/);
  await office.pressButton('Undo all of it');
  await office.pressButton('Yes, undo');
  await expect.poll(() => town.listItems('owner', '/bills')).toEqual([]);
});
