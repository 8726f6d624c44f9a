import { defineScreenshots } from '../support/screenshots';

defineScreenshots('contacts', [
  { name: 'contacts', login: 'owner', path: '/contacts', states: ['empty', 'offline'] },
  { name: 'contacts-manager', login: 'manager', path: '/contacts' },
  {
    name: 'new-contact',
    login: 'manager',
    path: '/contacts',
    prepare: ({ phone, texts }) => phone.pressButton(texts.contacts.create),
  },
]);
