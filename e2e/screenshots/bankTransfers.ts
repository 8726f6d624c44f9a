import { defineScreenshots } from '../support/screenshots';
import { createCsvFile } from '../support/spreadsheets';

const STATEMENT = createCsvFile('Виписка.csv', [
  'Рахунок;Дата операції;Кореспондент;Сума;Призначення платежу',
  'UA983999990000026000000000001;05.01.2026;Коваль Олена;3240.50;Оплата послуг, буд. 12',
  'UA983999990000026000000000001;06.01.2026;Лисенко Дмитро;2000.00;Комунальні',
  'UA983999990000026000000000001;06.01.2026;Банк;-5.00;Комісія',
]);

defineScreenshots('bankTransfers', [
  { name: 'pay', login: 'owner', path: '/bills' },
  { name: 'details', login: 'owner', path: '/bills/transfer', states: ['loading', 'error'] },
  { name: 'account', login: 'manager', path: '/bank-account' },
  { name: 'unmatched', login: 'accountant', path: '/bank-statements', states: ['empty'] },
  {
    name: 'split',
    login: 'accountant',
    path: '/bank-statements',
    prepare: ({ phone, texts }) =>
      phone.page.getByRole('button', { name: texts.bank.review.split }).nth(1).click(),
  },
  {
    name: 'preview',
    login: 'accountant',
    path: '/bank-statements/import',
    prepare: async ({ phone, texts }) => {
      await phone.pickFiles(texts.spreadsheets.chooseFile, [STATEMENT]);
      await phone.getButton(texts.bank.import.publish).waitFor();
    },
  },
]);
