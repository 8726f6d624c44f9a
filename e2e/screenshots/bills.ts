import { defineScreenshots, openFirstItem, type SceneContext } from '../support/screenshots';
import { createCsvFile } from '../support/spreadsheets';
import type { Town } from '../support/town';

const HEADER = 'Будинок;Електроенергія;Водопостачання;До сплати';
const VALID_FILE = createCsvFile('Нарахування.csv', [
  HEADER,
  '1;1 382,40;412,00;0',
  '12;1 400,00;415,00;0',
]);
const INVALID_FILE = createCsvFile('Нарахування.csv', [
  HEADER,
  '1;1 382,40;412,00;0',
  '112Б;900,00;300,00;0',
  '2;1.250,0.0;280,00;0',
]);
const CORRUPT_FILE = createCsvFile('Нарахування.csv', []);

const BALANCE_FILE = createCsvFile('Сальдо.csv', [
  'Будинок;Борг;Переплата',
  '12;1 250,50;',
  '14;;6 000,00',
]);

function openBill(status: string, suffix = '') {
  return openFirstItem('owner', `/bills?status=${status}`, (id) => `/bills/${id}${suffix}`);
}

async function getHouseBillsPath(town: Town): Promise<string> {
  return `/bills?houseId=${town.houseIds['12']}`;
}

async function recordCashPayment(town: Town): Promise<string> {
  const bills = await town.listItems('owner', '/bills?status=unpaid');
  const billIds = bills.map((bill) => bill.id);
  const payment = await town.callApi('manager', 'POST', '/payments/manual', {
    billIds,
    method: 'cash',
  });
  return `/payments/${payment.id}`;
}

async function prepayHouse(town: Town): Promise<string> {
  const payment = { houseId: town.houseIds['12'], amount: 600000, method: 'bank' };
  await town.callApi('manager', 'POST', '/payments/manual', payment);
  return '/bills';
}

async function sellHouse(town: Town): Promise<string> {
  await town.callApi('manager', 'POST', `/houses/${town.houseIds['12']}/transfer`, {
    balanceHolder: 'seller',
  });
  return getHouseBillsPath(town);
}

async function getInvoicePath(town: Town): Promise<string> {
  const { items } = await town.callApi<{ items: { period: string }[] }>(
    'owner',
    'GET',
    '/bills?status=overdue',
  );
  return `/invoice?period=${items[0]?.period}`;
}

function pickFile(file: typeof VALID_FILE) {
  return async ({ phone, texts }: SceneContext) => {
    await phone.pickFiles(texts.spreadsheets.chooseFile, [file]);
    await phone.getText(file.name).waitFor();
  };
}

defineScreenshots('bills', [
  {
    name: 'payments',
    login: 'owner',
    path: '/bills',
    states: ['loading', 'error', 'offline', 'empty'],
  },
  {
    name: 'choose-bills',
    login: 'owner',
    path: '/bills',
    prepare: ({ phone, texts }) => phone.pressButton(texts.ledger.overview.chooseBills),
  },
  { name: 'bill', login: 'owner', path: openBill('overdue'), states: ['loading'] },
  { name: 'pending-bill', login: 'owner', path: openBill('pending') },
  {
    name: 'pay-again',
    login: 'owner',
    path: openBill('pending'),
    async prepare({ phone, texts }) {
      await phone.pressButton(texts.payments.payAgain.action);
      await phone.getText(texts.payments.payAgain.title).waitFor();
    },
  },
  {
    name: 'confirmation',
    login: 'owner',
    path: openBill('paid'),
    prepare: ({ phone, texts }) => phone.pressButton(texts.bills.detail.viewConfirmation),
  },
  {
    name: 'cancel-attempt',
    login: 'owner',
    path: '/bills',
    prepare: ({ phone, texts }) => phone.pressButton(new RegExp(texts.payments.pending.warning)),
  },
  { name: 'overpaid', login: 'owner', path: prepayHouse },
  { name: 'invoice', login: 'owner', path: getInvoicePath, states: ['loading'] },
  { name: 'statement', login: 'owner', path: '/statement', states: ['empty', 'error'] },
  {
    name: 'adjustment',
    login: 'accountant',
    path: getHouseBillsPath,
    prepare: ({ phone, texts }) => phone.pressButton(new RegExp(texts.ledger.adjustment.title)),
  },
  { name: 'sold-house', login: 'manager', path: sellHouse },
  { name: 'exports', login: 'accountant', path: '/ledger-exports' },
  {
    name: 'opening-balances',
    login: 'accountant',
    path: '/opening-balances',
    prepare: pickFile(BALANCE_FILE),
  },
  {
    name: 'remind',
    login: 'manager',
    path: '/bills/debtors',
    prepare: ({ phone, texts }) => phone.pressButton(texts.debtors.remind.all),
  },
  {
    name: 'credit-review',
    login: 'manager',
    path: '/payment-reviews',
    prepare: ({ phone, texts }) => phone.pressButton(texts.payments.reviews.credit),
  },
  { name: 'town', login: 'manager', path: '/bills', states: ['empty', 'loading'] },
  { name: 'accountant', login: 'accountant', path: '/money' },
  { name: 'house', login: 'manager', path: getHouseBillsPath },
  {
    name: 'manual-payment',
    login: 'manager',
    path: getHouseBillsPath,
    prepare: ({ phone, texts }) => phone.pressButton(texts.payments.manualPayment.title),
  },
  { name: 'cash-payment', login: 'manager', path: recordCashPayment },
  {
    name: 'bill-menu',
    login: 'manager',
    path: openBill('unpaid'),
    prepare: ({ phone, texts }) => phone.pressButton(texts.common.actions),
  },
  {
    name: 'new-bill',
    login: 'manager',
    path: '/bills/new',
    prepare: ({ phone, texts }) => phone.selectChoice(texts.bills.utilities.other),
  },
  { name: 'edit-bill', login: 'manager', path: openBill('unpaid', '/edit') },
  { name: 'debtors', login: 'manager', path: '/bills/debtors', states: ['empty'] },
  { name: 'reviews', login: 'manager', path: '/payment-reviews', states: ['empty'] },
  {
    name: 'resolve-review',
    login: 'manager',
    path: '/payment-reviews',
    prepare: ({ phone, texts }) => phone.pressButton(texts.payments.reviews.resolve),
  },
  { name: 'import', login: 'manager', path: '/bills/import' },
  {
    name: 'import-preview',
    login: 'manager',
    path: '/bills/import',
    prepare: pickFile(VALID_FILE),
  },
  {
    name: 'import-errors',
    login: 'manager',
    path: '/bills/import',
    prepare: pickFile(INVALID_FILE),
  },
  {
    name: 'import-corrupt',
    login: 'manager',
    path: '/bills/import',
    prepare: pickFile(CORRUPT_FILE),
  },
  {
    name: 'import-source',
    login: 'manager',
    path: '/bills/import',
    async prepare(context) {
      await pickFile(VALID_FILE)(context);
      await context.phone.pressButton(/Нарахування/);
    },
  },
  {
    name: 'due-date',
    login: 'manager',
    path: '/bills/new',
    prepare: ({ phone, texts }) =>
      phone.pressButton(new RegExp(`^${texts.bills.fields.dueDate}: `)),
  },
]);
