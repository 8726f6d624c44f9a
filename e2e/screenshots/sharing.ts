import { defineScreenshots, openFirstItem } from '../support/screenshots';

function openItem(suffix: string) {
  return openFirstItem('owner', '/shared-items', (id) => `/sharing/${id}${suffix}`);
}

const requestPath = openFirstItem('manager', '/borrows?filter=requested', (id) => `/borrows/${id}`);

defineScreenshots('sharing', [
  { name: 'items', login: 'owner', path: '/sharing', states: ['empty', 'loading', 'error'] },
  { name: 'item', login: 'owner', path: openItem(''), states: ['offline'] },
  { name: 'borrow-form', login: 'owner', path: openItem('/borrow') },
  { name: 'my-borrows', login: 'owner', path: '/borrows', states: ['empty'] },
  { name: 'my-request', login: 'neighbour', path: requestPath },
  { name: 'edit-item', login: 'manager', path: openItem('/edit') },
  { name: 'queue', login: 'manager', path: '/borrows?filter=approved' },
  {
    name: 'late-borrow',
    login: 'manager',
    path: openFirstItem('manager', '/borrows?filter=late', (id) => `/borrows/${id}`),
  },
  {
    name: 'reject',
    login: 'manager',
    path: requestPath,
    prepare: ({ phone, texts }) => phone.pressButton(texts.sharing.actions.reject),
  },
  { name: 'items-manager', login: 'manager', path: '/sharing' },
  { name: 'item-manager', login: 'manager', path: openItem('') },
  { name: 'new-item', login: 'manager', path: '/sharing/new' },
]);
