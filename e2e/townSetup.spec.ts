import { expect, test } from '@playwright/test';

import { createEmptyTown, openInviteLink, readSlipCode, runTownsCommand } from './support/newTown';
import { joinTown } from './support/signIn';
import { createCsvFile } from './support/spreadsheets';
import { STAND_IN_URL } from './support/stack';

const HOUSES_FILE = createCsvFile('Будинки.csv', [
  'Будинок;Особовий рахунок',
  '2;100002',
  '12;100012',
  '12А;100013',
]);
const BILLS_FILE = createCsvFile('Нарахування.csv', [
  'Особовий рахунок;Газ, грн;Вода, грн',
  '100002;100,00;200,00',
  '100012;358,10;412,00',
]);

test('a town created by the CLI reaches its first paid bill', async ({ browser, request }) => {
  test.slow();
  const { townId, managerInviteCode } = await createEmptyTown(request);
  const urlTemplate = `${STAND_IN_URL}/payment-page/${townId}/{paymentId}?amount={amount}`;
  runTownsCommand('configure', townId, '--payment-url-template', urlTemplate);
  const manager = await openInviteLink(browser, managerInviteCode);

  await test.step('the manager joins and imports the houses', async () => {
    await joinTown(manager, { email: `manager@${townId}.test`, name: 'Iryna Shevchenko' });
    await manager.restartApp('/manage');
    await manager.pressButton(/^Houses/);
    await manager.pressButton('Import from a file');
    await manager.pickFiles('Choose a file', [HOUSES_FILE]);
    await manager.pressButton('Import 3 houses');
    await expect(manager.getButton(/House .*Not invited yet/)).toHaveCount(3);
  });

  const owner = await test.step('an owner joins with a slip of the invite sheet', async () => {
    await manager.pressButton('Invite sheet');
    const phone = await openInviteLink(browser, await readSlipCode(manager, '12'));
    await joinTown(phone, { email: `owner@${townId}.test`, name: 'Olena Koval' });
    await manager.pressButton('Back');
    await expect(manager.getButton(/House 12.*Olena Koval/)).toBeVisible();
    return phone;
  });

  await test.step('the manager imports the bills', async () => {
    await manager.pressButton('Back');
    await manager.pressButton(/^Bills/);
    await manager.getButton('Import bills').first().click();
    await manager.pickFiles('Choose a file', [BILLS_FILE]);
    await manager.pressButton('Publish 4 bills');
    await expect(manager.getText('Bills paid: 0 of 4')).toBeVisible();
  });

  await test.step('the owner pays', async () => {
    await owner.pressButton(/To pay.*770,10/);
    const paymentPage = await owner.openBrowserPage('Pay 2 bills');
    await paymentPage.getByRole('button', { name: 'Pay', exact: true }).click();
    await expect(owner.getButton(/Gas.*Paid/)).toBeVisible();
    await expect(manager.getText('Bills paid: 2 of 4')).toBeVisible();
  });

  expect([...manager.errors, ...owner.errors]).toEqual([]);
  await Promise.all([manager.page.close(), owner.page.close()]);
});
