import { defineScreenshots, openFirstItem, type SceneContext } from '../support/screenshots';

function expandFirstQuestion({ phone }: SceneContext): Promise<void> {
  return phone.getButton(/\?/).first().click();
}

defineScreenshots('faq', [
  {
    name: 'faq',
    login: 'manager',
    path: '/faq',
    prepare: expandFirstQuestion,
    states: ['empty', 'loading', 'offline'],
  },
  {
    name: 'search',
    login: 'owner',
    path: '/faq',
    prepare: ({ phone, texts }) => phone.getInput(texts.faq.search).fill('9:00'),
  },
  {
    name: 'edit-question',
    login: 'manager',
    path: openFirstItem('manager', '/faq', (id) => `/faq/${id}/edit`),
  },
  { name: 'order', login: 'manager', path: '/faq/order' },
  { name: 'new-question', login: 'manager', path: '/faq/new' },
  { name: 'faq-guard', login: 'guard', path: '/faq' },
]);
