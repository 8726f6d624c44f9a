import { defineScreenshots, openFirstItem } from '../support/screenshots';
import type { Town } from '../support/town';

const DURATION_MS = 3 * 3_600_000;

async function createCurrentOutage(town: Town): Promise<string> {
  const outage = await town.callApi('manager', 'POST', '/outages', {
    kind: 'power',
    expectedEndAt: new Date(Date.now() + DURATION_MS).toISOString(),
  });
  return `/outages/${outage.id}`;
}

defineScreenshots('outages', [
  {
    name: 'outages',
    login: 'guard',
    path: (town) => createCurrentOutage(town).then(() => '/outages'),
  },
  {
    name: 'past-outages',
    login: 'manager',
    path: '/outages',
    prepare: ({ phone, texts }) => phone.selectTab(texts.outages.periods.past),
    states: ['empty', 'loading'],
  },
  {
    name: 'planned-outage',
    login: 'owner',
    path: openFirstItem('owner', '/outages?period=active', (id) => `/outages/${id}`),
    states: ['offline'],
  },
  { name: 'current-outage', login: 'manager', path: createCurrentOutage },
  {
    name: 'edit-outage',
    login: 'manager',
    path: async (town) => `${await createCurrentOutage(town)}/edit`,
  },
  { name: 'new-outage', login: 'manager', path: '/outages/new' },
  { name: 'outages-household', login: 'owner', path: '/outages' },
  { name: 'current-outage-guard', login: 'guard', path: createCurrentOutage },
]);
