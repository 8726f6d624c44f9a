import { defineScreenshots, openFirstItem } from '../support/screenshots';

const lateJobPath = openFirstItem('manager', '/requests?isLate=true', (id) => `/requests/${id}`);

defineScreenshots('dispatch', [
  { name: 'work', login: 'technician', path: '/work', states: ['loading', 'offline', 'empty'] },
  {
    name: 'completion',
    login: 'technician',
    path: lateJobPath,
    prepare: ({ phone, texts }) => phone.pressButton(texts.serviceRequests.actions.complete),
  },
  {
    name: 'staff-note',
    login: 'manager',
    path: lateJobPath,
    prepare: ({ phone, texts }) => phone.selectTab(texts.serviceRequests.chat.modes.note),
  },
  { name: 'phone-request', login: 'manager', path: '/requests/new' },
  { name: 'report', login: 'manager', path: '/requests/report', states: ['loading', 'empty'] },
  {
    name: 'proposal',
    login: 'owner',
    path: openFirstItem('owner', '/service-orders?status=new', (id) => `/orders/${id}`),
  },
]);
