import { defineScreenshots, openFirstItem } from '../support/screenshots';
import { createCsvFile } from '../support/spreadsheets';

const READINGS_FILE = createCsvFile('Показання.csv', [
  'Будинок;Вода;Спожито',
  '12;900;11',
  '21;1;9',
]);

defineScreenshots('billing', [
  { name: 'tariffs', login: 'manager', path: '/tariffs', states: ['empty', 'loading'] },
  {
    name: 'tariff',
    login: 'manager',
    path: openFirstItem('manager', '/tariffs', (id) => `/tariffs/${id}`),
  },
  { name: 'new-tariff', login: 'manager', path: '/tariffs/new' },
  { name: 'run', login: 'manager', path: '/bills/run', states: ['empty'] },
  { name: 'batches', login: 'manager', path: '/bills/batches', states: ['empty'] },
  {
    name: 'batch',
    login: 'manager',
    path: openFirstItem('manager', '/bill-batches', (id) => `/bills/batches/${id}`),
  },
  {
    name: 'bill-calculation',
    login: 'owner',
    async path(town) {
      const bills = await town.listItems<{ id: string; utility: string }>('owner', '/bills');
      return `/bills/${bills.find(({ utility }) => utility === 'power')?.id}`;
    },
  },
  { name: 'meter-import', login: 'manager', path: '/meters/import' },
  {
    name: 'reading-import',
    login: 'manager',
    path: '/meters/import-readings',
    async prepare({ phone, texts }) {
      await phone.pickFiles(texts.spreadsheets.chooseFile, [READINGS_FILE]);
      await phone.getText(texts.spreadsheets.columns).waitFor();
    },
  },
]);
