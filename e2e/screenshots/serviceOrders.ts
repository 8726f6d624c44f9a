import { defineScreenshots, openFirstItem } from '../support/screenshots';

const newOrderPath = openFirstItem(
  'manager',
  '/service-orders?status=new',
  (id) => `/orders/${id}`,
);

defineScreenshots('serviceOrders', [
  {
    name: 'services',
    login: 'owner',
    path: '/services',
    states: ['loading', 'error', 'offline', 'empty'],
  },
  { name: 'services-manager', login: 'manager', path: '/services' },
  {
    name: 'order-form',
    login: 'owner',
    path: openFirstItem('owner', '/service-items', (id) => `/catalogue/${id}/order`),
  },
  { name: 'orders', login: 'owner', path: '/orders', states: ['empty', 'loading'] },
  { name: 'queue', login: 'manager', path: '/orders' },
  {
    name: 'order',
    login: 'owner',
    path: openFirstItem('owner', '/service-orders', (id) => `/orders/${id}`),
    states: ['loading'],
  },
  { name: 'order-manager', login: 'manager', path: newOrderPath },
  {
    name: 'order-cancel',
    login: 'manager',
    path: newOrderPath,
    prepare: ({ phone, texts }) => phone.pressButton(texts.common.cancel),
  },
  { name: 'catalogue', login: 'manager', path: '/catalogue', states: ['empty'] },
  {
    name: 'service-form',
    login: 'manager',
    path: openFirstItem('manager', '/service-items', (id) => `/catalogue/${id}`),
  },
  { name: 'new-service', login: 'manager', path: '/catalogue/new' },
  { name: 'catalogue-household', login: 'owner', path: '/catalogue' },
]);
