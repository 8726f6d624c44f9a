import { defineScreenshots, openFirstItem } from '../support/screenshots';
import type { Town } from '../support/town';

const meterPath = openFirstItem('owner', '/meters', (id) => `/meters/${id}`);

async function getLatestReadingPath(town: Town): Promise<string> {
  const readingsPath = `${await meterPath(town)}/readings`;
  const [reading] = await town.listItems('manager', readingsPath);
  return `${readingsPath}/${reading?.id}`;
}

defineScreenshots('meters', [
  { name: 'meters', login: 'owner', path: '/meters', states: ['empty', 'loading', 'offline'] },
  { name: 'meter', login: 'owner', path: meterPath, states: ['error'] },
  {
    name: 'edit-meter',
    login: 'owner',
    path: meterPath,
    async prepare({ phone, texts }) {
      await phone.pressButton(texts.common.actions);
      await phone.pressButton(texts.common.edit);
    },
  },
  {
    name: 'reading',
    login: 'owner',
    async path(town) {
      const meters = await town.listItems<{ id: string; utility: string }>('owner', '/meters');
      return `/meters/${meters.find(({ utility }) => utility === 'power')?.id}/readings/new`;
    },
    prepare: ({ phone, texts }) => phone.getInput(texts.meters.reading.dayValue).fill('16890,5'),
  },
  { name: 'edit-reading', login: 'manager', path: getLatestReadingPath },
  { name: 'new-meter', login: 'manager', path: '/meters/new' },
  { name: 'report', login: 'manager', path: '/meters', states: ['empty', 'loading'] },
  {
    name: 'reminder',
    login: 'manager',
    path: '/meters',
    prepare: ({ phone, texts }) => phone.pressButton(new RegExp(texts.meters.reminder.title)),
  },
  { name: 'new-meter-household', login: 'owner', path: '/meters/new' },
  { name: 'meter-manager', login: 'manager', path: meterPath },
  {
    name: 'house-meters',
    login: 'manager',
    path: async (town) => `/meters?houseId=${town.houseIds['12']}`,
  },
  {
    name: 'reading-manager',
    login: 'manager',
    path: async (town) => `${await meterPath(town)}/readings/new`,
  },
  { name: 'edit-reading-household', login: 'owner', path: getLatestReadingPath },
]);
