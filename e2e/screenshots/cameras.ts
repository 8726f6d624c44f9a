import { defineScreenshots, openFirstItem } from '../support/screenshots';
import { controlStandIn } from '../support/standIns';
import type { Town } from '../support/town';

const openFirstCamera = openFirstItem('owner', '/cameras', (id) => `/cameras/${id}`);

function breakMainGate(town: Town) {
  return controlStandIn(`/camera-gateway/${town.id}/main-gate/behaviour`, { behaviour: 'broken' });
}

defineScreenshots('cameras', [
  { name: 'grid', login: 'manager', path: '/cameras', states: ['loading', 'offline', 'empty'] },
  {
    name: 'surveillance',
    login: 'guard',
    path: (town) => breakMainGate(town).then(() => '/surveillance'),
  },
  {
    name: 'player',
    login: 'manager',
    path: openFirstCamera,
    prepare: ({ phone, texts }) => phone.getText(texts.cameras.live).waitFor(),
  },
  {
    name: 'player-failed',
    login: 'owner',
    path: (town) => breakMainGate(town).then(() => openFirstCamera(town)),
  },
  {
    name: 'edit',
    login: 'manager',
    path: openFirstItem('manager', '/cameras', (id) => `/cameras/${id}/edit`),
  },
  { name: 'new', login: 'manager', path: '/cameras/new' },
  { name: 'grid-household', login: 'owner', path: '/cameras' },
  {
    name: 'player-guard',
    login: 'guard',
    path: openFirstCamera,
    prepare: ({ phone, texts }) => phone.getText(texts.cameras.live).waitFor(),
  },
]);
