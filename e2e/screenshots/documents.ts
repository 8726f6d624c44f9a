import { defineScreenshots } from '../support/screenshots';
import type { Town } from '../support/town';

function openDocument(group: string) {
  return async (town: Town): Promise<string> => {
    const documents = await town.listItems<{ id: string; group: string }>('manager', '/documents');
    return `/documents/${documents.find((document) => document.group === group)?.id}`;
  };
}

defineScreenshots('documents', [
  {
    name: 'documents',
    login: 'owner',
    path: '/documents',
    states: ['empty', 'loading', 'offline'],
  },
  { name: 'document', login: 'manager', path: openDocument('tariffs') },
  { name: 'house-document', login: 'owner', path: openDocument('other') },
  {
    name: 'new-document',
    login: 'manager',
    path: '/documents/new',
    prepare: ({ phone, texts }) => phone.pressButton(texts.common.save),
  },
]);
