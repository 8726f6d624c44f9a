import { expect, test } from './support/fixtures';

test.use({ townOptions: { language: 'en', features: [] } });

test('an accountant adds a house on a street, and the manager reads it in the log', async ({
  openApp,
}) => {
  const accountant = await openApp('accountant');
  await accountant.page.getByRole('tab', { name: 'Houses' }).click();
  await accountant.pressButton('Add a house');
  await accountant.getInput('House number').fill('12');
  await accountant.getInput('Street').fill('Lypova');
  await accountant.getInput('Plot area, m²').fill('1250,5');
  await accountant.pressButton('Add');
  await expect(accountant.page.getByRole('heading', { name: 'House 12, Lypova' })).toBeVisible();

  const manager = await openApp('manager', '/manage');
  await manager.pressButton('Change log');

  await expect(manager.getText('House 12, Lypova was added')).toBeVisible();
  await expect(manager.getText(/^Liudmyla Boiko · /)).toBeVisible();
});

test('an empty house is archived and restored', async ({ openApp, town }) => {
  const phone = await openApp('manager', `/houses/${town.houseIds['5']}`);
  await phone.pressButton(/Archive the house/);
  await phone.pressButton('Move to the archive');

  await phone.pressButton('Restore the house');

  await expect(phone.getText('House 5 was restored')).toBeVisible();
});

test('a technician has only Work and More', async ({ openApp }) => {
  const phone = await openApp('technician');

  await expect(phone.getText('No work for you yet')).toBeVisible();
  await expect(phone.page.getByRole('tab')).toHaveText(['Work', 'More']);
});
