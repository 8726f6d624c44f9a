// Follows docs/office-guide.md, with one step for each of its sections.
import { expect, test } from '@playwright/test';

import { createEmptyTown, openInviteLink, readSlipCode } from './support/newTown';
import type { Phone, TestFile } from './support/Phone';
import { joinTown, readInviteCode } from './support/signIn';
import { createCsvFile } from './support/spreadsheets';

const GATE_SEARCH_LABEL = 'Code, plate, guest or house';
const IBAN = 'UA983999990000026000000000001';
const TODAY = new Date().toLocaleDateString('uk', { timeZone: 'Europe/Kyiv' });

const HOUSES_FILE = createCsvFile('Будинки.csv', [
  'Вулиця;Будинок;Особовий рахунок;Площа ділянки, соток',
  'Lypova;2;100002;10',
  'Lypova;12;100012;12',
  'Ozerna;7;100107;8',
]);
const BALANCES_FILE = createCsvFile('Борги.csv', ['Будинок;Борг;Переплата', '2;;100', '12;500;']);
const METERS_FILE = createCsvFile('Лічильники.csv', ['Будинок;Вода', '2;40', '12;100', '7;15']);
const READINGS_FILE = createCsvFile('Показання.csv', ['Будинок;Вода', '2;50', '12;112,5', '7;20']);
const STATEMENT_FILE = createCsvFile('Виписка.csv', [
  'Рахунок;Дата;Сума;Платник;Призначення платежу',
  `${IBAN};${TODAY};2815,00;Коваль Олена;Внески, о/р 100012`,
  `${IBAN};${TODAY};1812,00;Бондар Галина;Внески за місяць`,
]);
const CARS_FILE = createCsvFile('Авто.csv', ['Будинок;Номер авто', '7;КА 7015 ОМ']);

/** Saves a picture for `docs/images/build.sh`. */
async function captureScreen({ page }: Phone, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.screenshot({ path: `screenshots/office-guide/${name}.png` });
}

async function chooseFile(phone: Phone, file: TestFile, publishLabel: string): Promise<void> {
  await phone.pickFiles('Choose a file', [file]);
  await expect(phone.getButton(publishLabel)).toBeEnabled();
}

async function importFile(phone: Phone, file: TestFile, publishLabel: string): Promise<void> {
  await chooseFile(phone, file, publishLabel);
  await phone.pressButton(publishLabel);
  await expect(phone.getButton(publishLabel)).toBeHidden();
}

/** Leaves the screen titled `title`, once the screen above it has closed. */
async function leaveScreen(phone: Phone, title: string): Promise<void> {
  await expect(phone.page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  await phone.pressButton('Back');
}

async function chooseHouse({ page }: Phone, address: string): Promise<void> {
  await page.getByRole('dialog').getByText(`House ${address}`, { exact: true }).click();
}

async function addTariff(phone: Phone, service: string, basis: string, rate: string) {
  await phone.getButton('New tariff').first().click();
  await phone.selectChoice(service);
  await phone.selectChoice(basis);
  await phone.getInput('Rate, ₴').fill(rate);
  await phone.pressButton('Save');
  await expect(phone.getButton(new RegExp(`${service}.*${rate}`))).toBeVisible();
}

test('an empty town reaches a paid month and a shift at the gate', async ({ browser, request }) => {
  test.slow();
  const { townId, managerInviteCode } = await createEmptyTown(request);

  async function joinWithInvite(code: string, login: string, name: string): Promise<Phone> {
    const phone = await openInviteLink(browser, code);
    await joinTown(phone, { email: `${login}@${townId}.test`, name });
    return phone;
  }

  const manager = await joinWithInvite(managerInviteCode, 'manager', 'Iryna Shevchenko');

  await test.step('1. Describe the town', async () => {
    await expect(manager.getText('Set up your town')).toBeVisible();
    await captureScreen(manager, 'checklist');
    await manager.pressButton('Manage');
    await manager.pressButton('Town details');
    await manager.getInput('Management’s phone').fill('+380441234567');
    await manager.getInput('Guard desk’s phone').fill('+380671234567');
    await manager.getInput('Address').fill('Lisova Halyna, Kyiv region');
    await manager.pressButton('Save');
    await manager.pressButton('Bank account');
    await manager.getInput('Recipient').fill('ОК «Лісова Галина»');
    await manager.getInput('IBAN').fill(IBAN);
    await manager.getInput('Tax code').fill('32855961');
    await manager.pressButton('Save');
    await expect(manager.getButton('Houses')).toBeVisible();
    await captureScreen(manager, 'manage');
  });

  await test.step('2. Add the houses', async () => {
    await manager.pressButton('Houses');
    await manager.pressButton('Import');
    await chooseFile(manager, HOUSES_FILE, 'Import 3 houses');
    await captureScreen(manager, 'houses');
    await manager.pressButton('Import 3 houses');
    await expect(manager.getButton(/House .*Not invited yet/)).toHaveCount(3);
  });

  const { owner, accountant, guard } = await test.step('3. Invite people', async () => {
    await manager.pressButton('Invite sheet');
    const ownerCode = await readSlipCode(manager, '12, Lypova');
    await captureScreen(manager, 'invites');
    await leaveScreen(manager, 'Invite sheet');
    await leaveScreen(manager, 'Houses');
    await manager.pressButton('Staff');
    await manager.pressButton('Invite a colleague');
    await manager.pressButton('Accountant');
    const accountantCode = await readInviteCode(manager);
    await manager.pressButton('Invite a colleague');
    await manager.pressButton('Guard');
    const guardCode = await readInviteCode(manager);
    await leaveScreen(manager, 'Staff');
    return {
      owner: await joinWithInvite(ownerCode, 'owner', 'Olena Koval'),
      accountant: await joinWithInvite(accountantCode, 'accountant', 'Liudmyla Boiko'),
      guard: await joinWithInvite(guardCode, 'guard', 'Ivan Bilyk'),
    };
  });

  await test.step('4. Enter the old debts, the tariffs and the meters', async () => {
    await accountant.pressButton('Invoices and reports');
    await accountant.pressButton(/^Opening balances/);
    await importFile(accountant, BALANCES_FILE, 'Import 2 balances');
    await leaveScreen(accountant, 'Invoices and reports');
    await accountant.pressButton('Tariffs');
    await addTariff(accountant, 'Maintenance', 'By plot area', '1,50');
    await addTariff(accountant, 'Water', 'By meter', '41,20');
    await captureScreen(accountant, 'tariffs');
    await leaveScreen(accountant, 'Tariffs');
    await accountant.selectTab('Meters');
    await accountant.pressButton('Actions');
    await accountant.pressButton('Import meters');
    await importFile(accountant, METERS_FILE, 'Add meters: 3');
  });

  await test.step('5. Bill the month', async () => {
    // The first arrow of the month stepper is named after the previous month.
    await accountant
      .getButton(/^[A-Z][a-z]+ \d{4}$/)
      .first()
      .click();
    await accountant.pressButton('Actions');
    await accountant.pressButton('Import readings');
    await importFile(accountant, READINGS_FILE, 'Save readings: 3');
    await expect(accountant.getText('Everyone has submitted')).toBeVisible();
    await accountant.selectTab('Bills');
    await accountant.pressButton('Bill the month');
    await expect(accountant.getText(/^5\s633,00/).first()).toBeVisible();
    await captureScreen(accountant, 'run');
    await accountant.pressButton('Publish 6 bills');
    await expect(accountant.getText('Bills paid: 0 of 6')).toBeVisible();
    await accountant.pressButton('Invoices and reports');
    const invoices = await accountant.shareFile(/^Invoices on paper/);
    expect(invoices.suggestedFilename()).toMatch(/\.pdf$/);
    await leaveScreen(accountant, 'Invoices and reports');
  });

  await test.step('6. Collect the money', async () => {
    await owner.pressButton(/To pay.*2\s815,00/);
    await expect(owner.getButton(/Pay in bank app/)).toBeVisible();
    await captureScreen(owner, 'payments');

    await accountant.pressButton(/^Bank statements/);
    await accountant.pressButton('Import a statement');
    await importFile(accountant, STATEMENT_FILE, 'Post payments');
    await expect(accountant.getButton('Choose house')).toBeVisible();
    await captureScreen(accountant, 'statement');
    await accountant.pressButton('Choose house');
    await chooseHouse(accountant, '2, Lypova');
    await expect(accountant.getText('No payments here')).toBeVisible();
    await leaveScreen(accountant, 'Bank statements');

    await accountant.pressButton('Find a house’s bills');
    await chooseHouse(accountant, '7, Ozerna');
    await accountant.pressButton('Record a payment');
    await accountant.pressButton(/^Record 1\s406,00/);
    await expect(accountant.page.getByRole('dialog')).toBeHidden();
    await leaveScreen(accountant, 'House 7, Ozerna');

    await expect(accountant.getText('Bills paid: 6 of 6')).toBeVisible();
    await expect(owner.getText('Everything is paid')).toBeVisible();
    await captureScreen(accountant, 'paid');
    await leaveScreen(owner, 'Payments');
  });

  await test.step('7. Work the first shift at the gate', async () => {
    await manager.pressButton('Residents’ cars');
    await manager.pressButton('Import cars');
    await importFile(manager, CARS_FILE, 'Add cars: 1');
    await leaveScreen(manager, 'Residents’ cars');

    await guard.selectTab('Alarms');
    await guard.pressButton(/^Test the siren/);
    await guard.pressButton('Play the siren');
    await expect.poll(() => guard.deviceCalls).toContain('siren on');
    await leaveScreen(guard, 'Test the siren');
    await guard.selectTab('Gate');

    await guard.getInput(GATE_SEARCH_LABEL).fill('7015');
    await expect(guard.getButton('Drove in')).toBeVisible();
    await captureScreen(guard, 'car');
    await guard.pressButton('Drove in');
    await expect(guard.getInput(GATE_SEARCH_LABEL)).toBeEmpty();

    await owner.pressButton('Guest pass');
    await owner.getInput('Guest’s name').fill('Taras Melnyk');
    await owner.pressButton('Create pass');
    await guard.getInput(GATE_SEARCH_LABEL).fill(await owner.getText(/^\d{3} \d{3}$/).innerText());
    await expect(guard.getButton('Mark used')).toBeVisible();
    await captureScreen(guard, 'pass');
    await guard.pressButton('Mark used');
    await expect(owner.getText('Used · one-time')).toBeVisible();

    await guard.pressButton(/Inside now/);
    await expect(guard.getButton('Exit')).toBeVisible();
    await captureScreen(guard, 'inside');
    await guard.pressButton('Exit');
    await expect(guard.getText('No visitors inside')).toBeVisible();
    await leaveScreen(guard, 'Inside now');

    await guard.pressButton('Visitor without a pass');
    await guard.pressButton('House: Choose');
    await guard.getInput('House number or street').fill('12');
    await chooseHouse(guard, '12, Lypova');
    await guard.getInput('Guest’s name').fill('Flower delivery');
    await guard.pressButton('Ask the household');
    await owner.pressButton('Let in');
    await expect(guard.getText(/The visit is in the entry log/)).toBeVisible();
    await guard.pressButton('Done');

    await guard.pressButton('Emergency services');
    await guard.pressButton('Don’t know');
    await expect(guard.getButton(/2.*Inside now/)).toBeVisible();

    await guard.pressButton('Shift handover');
    await guard.pressButton('Write a note');
    await guard.getInput('Note for the next shift').fill('The key to the barrier is in the desk');
    await guard.pressButton('Save');
    await expect(guard.getText('Note saved')).toBeVisible();

    await manager.pressButton('Entry log');
    await expect(manager.getText(/Left \d\d:\d\d/)).toBeVisible();
    await captureScreen(manager, 'log');
  });

  const phones = [manager, owner, accountant, guard];
  expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  await Promise.all(phones.map((phone) => phone.page.close()));
});
