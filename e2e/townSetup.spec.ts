import { readFile } from 'node:fs/promises';

import { type Browser, expect, test } from '@playwright/test';

import { Phone } from './support/Phone';
import { joinTown } from './support/signIn';
import { createCsvFile } from './support/spreadsheets';
import { API_URL, E2E_STACK, STAND_IN_URL } from './support/stack';
import { buildEnvironment, runPython } from '../dev/stack';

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

function runTownsCommand(...commandArguments: string[]): string {
  return runPython(buildEnvironment(E2E_STACK), 'flask', 'towns', ...commandArguments);
}

function createEmptyTown(): { townId: string; managerInviteCode: string } {
  const town = JSON.parse(
    runTownsCommand('create', '--name', 'Lisova Halyna', '--timezone', 'Europe/Kyiv'),
  );
  const urlTemplate = `${STAND_IN_URL}/payment-page/${town.townId}/{paymentId}?amount={amount}`;
  runTownsCommand('configure', town.townId, '--payment-url-template', urlTemplate);
  return town;
}

async function openInviteLink(browser: Browser, code: string): Promise<Phone> {
  const phone = await Phone.create(await browser.newPage());
  await phone.page.goto(`/join?code=${encodeURIComponent(code)}`);
  return phone;
}

/** Shares the invite sheet, which the preview saves as HTML, and returns the code of one slip. */
async function readSlipCode(manager: Phone, houseNumber: string): Promise<string> {
  const download = await manager.shareFile('Create and share PDF');
  const html = await readFile(await download.path(), 'utf8');
  return new RegExp(`>House ${houseNumber}<.*?class="code">(.*?)<`, 's').exec(html)?.[1] ?? '';
}

test('a town created by the CLI reaches its first paid bill', async ({ browser, request }) => {
  test.slow();
  await expect(async () => expect(await request.get(`${API_URL}/health`)).toBeOK()).toPass();
  const { townId, managerInviteCode } = createEmptyTown();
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
