import { expect, test } from './support/fixtures';
import { createCsvFile } from './support/spreadsheets';
import type { Town } from './support/town';

test.use({ townOptions: { language: 'en', features: [] } });

function createBill(town: Town, utility = 'gas', amount = 35810) {
  return town.callApi('manager', 'POST', '/bills', {
    houseId: town.houseIds['12'],
    utility,
    amount,
    period: '2027-01',
    dueDate: '2099-01-20',
  });
}

test(
  'a bill is pending until the provider confirms its payment',
  { tag: '@acceptance' },
  async ({ openApp, town }) => {
    const bill = await createBill(town);
    const phone = await openApp('resident', '/bills');
    await phone.pressButton(/Gas.*Unpaid/);

    const paymentPage = await phone.openBrowserPage(/^Pay 358,10/);
    await expect(phone.page.getByRole('button', { name: 'Pay again' })).toBeVisible();
    expect(await town.callApi('resident', 'GET', `/bills/${bill.id}`)).toMatchObject({
      status: 'pending',
      paidAt: null,
    });
    await paymentPage.getByRole('button', { name: 'Pay', exact: true }).click();

    await expect(phone.getButton('View confirmation')).toBeVisible();
    expect(await town.callApi('resident', 'GET', `/bills/${bill.id}`)).toMatchObject({
      status: 'paid',
      paidAt: expect.any(String),
    });
  },
);

test('everything due is paid in two taps from Home', async ({ openApp, town }) => {
  await createBill(town);
  await createBill(town, 'water', 41200);
  const phone = await openApp('owner');

  await phone.pressButton(/To pay/);
  const paymentPage = await phone.openBrowserPage('Pay 2 bills');

  await expect(paymentPage.getByRole('heading', { name: /770,10/ })).toBeVisible();
});

test('a declined payment makes the bill payable again', async ({ openApp, town }) => {
  await createBill(town);
  const phone = await openApp('owner', '/bills');
  const paymentPage = await phone.openBrowserPage('Pay 1 bill');
  await expect(phone.getButton(/Gas.*Pending/)).toBeVisible();

  await paymentPage.getByRole('button', { name: 'Decline the card' }).click();

  await expect(phone.getButton(/Gas.*Unpaid/)).toBeVisible();
});

test('bills open offline after a cold start', async ({ openApp, town }) => {
  await createBill(town);
  const phone = await openApp('owner', '/bills');
  await expect(phone.getButton('Pay 1 bill')).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp('/bills');
  await phone.pressButton(/Gas/);

  await expect(phone.getButton(/^Pay 358,10/)).toBeDisabled();
});

test('a manager issues a one-off bill', async ({ openApp, town }) => {
  const owner = await openApp('owner', '/bills');
  const manager = await openApp('manager', `/bills/new?houseId=${town.houseIds['12']}`);

  await manager.selectChoice('Other');
  await manager.getInput('What it is for').fill('Gate remote');
  await manager.getInput('Amount').fill('450');
  await manager.pressButton('Issue bill');

  await expect(owner.getButton(/Gate remote.*450,00/)).toBeVisible();
});

test('a manager voids a bill', async ({ openApp, town }) => {
  const bill = await createBill(town);
  const manager = await openApp('manager', `/bills/${bill.id}`);

  await manager.pressButton('Actions');
  await manager.pressButton('Cancel bill');
  await expect(manager.getText('Cancel this bill?')).toBeVisible();
  await manager.pressButton('Cancel bill');

  await expect(manager.getText('Cancelled')).toBeVisible();
});

test('a manager records a cash payment and undoes it', async ({ openApp, town }) => {
  const bill = await createBill(town);
  const manager = await openApp('manager', `/bills/${bill.id}`);

  await manager.pressButton('Record a payment');
  await manager.pressButton(/Record 358,10/);
  await manager.pressButton('View confirmation');
  await manager.pressButton('Undo payment');
  await manager.pressDialogButton('Undo payment');
  await expect(manager.getText('Payment undone')).toBeVisible();
  await manager.pressButton('Back');

  await expect(manager.getText('Unpaid')).toBeVisible();
});

test('a manager credits a payment in another currency', async ({ openApp, town, request }) => {
  const bill = await createBill(town);
  const { paymentUrl } = await town.callApi<{ paymentUrl: string }>('owner', 'POST', '/payments', {
    billIds: [bill.id],
  });
  await request.post(paymentUrl, { data: { outcome: 'wrong_currency' } });
  const manager = await openApp('manager', '/bills');

  await manager.pressButton(/Payments to review/);
  await manager.pressButton('Credit to a house');
  await manager.getInput('Amount').fill('358,10');
  await manager.pressDialogButton('Credit');

  await expect(manager.getText('Payment recorded')).toBeVisible();
  expect(await town.callApi('owner', 'GET', `/bills/${bill.id}`)).toMatchObject({ status: 'paid' });
});

test('a prepayment pays the next bill', async ({ openApp, town }) => {
  const accountant = await openApp('accountant', `/bills?houseId=${town.houseIds['12']}`);
  await accountant.pressButton('Record a payment');
  await accountant.getInput('Amount').fill('6000');
  await accountant.pressButton(/Record 6\s000,00/);
  await expect(accountant.getText('Overpayment')).toBeVisible();

  await createBill(town, 'maintenance', 693400);

  const owner = await openApp('owner');
  await expect(owner.getButton(/To pay.*934,00/)).toBeVisible();
});

test('a closed payment page leaves the bill owed until the attempt is cancelled', async ({
  openApp,
  town,
}) => {
  await createBill(town);
  const phone = await openApp('owner', '/bills');
  await (await phone.openBrowserPage('Pay 1 bill')).close();
  await expect(phone.getButton('Pay again')).toBeVisible();

  await phone.pressButton(/358,10.*awaits confirmation/);
  await phone.pressButton('Cancel the attempt');

  await expect(phone.getButton(/Gas.*Unpaid/)).toBeVisible();
});

test('a manager imports a spreadsheet with an unrecognized column', async ({ openApp }) => {
  const file = createCsvFile('Нарахування.csv', [
    'Будинок;Газ, грн;Шлагбаум;До сплати',
    '12;358,10;200,00;9 999,00',
    '14;1 250,00;200,00;9 999,00',
  ]);
  const owner = await openApp('owner', '/bills');
  const manager = await openApp('manager', '/bills');

  await manager.pressButton('Import bills');
  await manager.pickFiles('Choose a file', [file]);
  await expect(manager.getButton('Fix 1 error to publish')).toBeDisabled();
  await manager.pressButton(/Шлагбаум.*Not recognized/);
  await manager.selectChoice('Other charge');
  await expect(manager.getText(/^2\s008,10/)).toBeVisible();
  await manager.pressButton('Publish 4 bills');

  await expect(manager.getText('Bills paid: 0 of 4')).toBeVisible();
  await expect(owner.getButton(/Шлагбаум.*200,00/)).toBeVisible();
});
