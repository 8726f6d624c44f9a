import { screen } from '@testing-library/react-native';

import type { DocumentResponse } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { DocumentScreen } from './DocumentScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { NewDocumentScreen } from './NewDocumentScreen';

function createVersion(id: string, datedOn: string) {
  const file = { id, name: `${id}.pdf`, url: '', mime: 'application/pdf', size: 1 };
  return { id, datedOn, file: { ...file, width: null, height: null } };
}

const TARIFFS: DocumentResponse = {
  id: 'tariffs',
  title: 'Water tariff',
  group: 'tariffs',
  houseId: null,
  houseNumber: null,
  isForFormerHousehold: false,
  currentVersion: createVersion('current', '2027-05-01'),
  replacedVersions: [createVersion('replaced', '2026-01-05')],
};
const CONTRACT = {
  ...TARIFFS,
  id: 'contract',
  title: 'Contract',
  houseId: 'house',
  houseNumber: '12',
};

beforeEach(() =>
  mockApi({ 'GET /documents': createPage([TARIFFS, CONTRACT]), 'GET /documents/tariffs': TARIFFS }),
);

test('a household sees its own documents first', async () => {
  await renderScreen(DocumentsScreen);

  const labels = await screen.findAllByText(/^(Your house|Tariffs)$/);

  expect(labels[0]).toHaveTextContent('Your house');
});

test('the search narrows the list', async () => {
  await renderScreen(DocumentsScreen);

  await typeText('Search documents', 'water');

  expect(screen.getByText(/^(Water tariff|Contract)$/)).toHaveTextContent('Water tariff');
});

test.each([
  ['Open', '/viewer/current'],
  [/^5 January 2026/, '/viewer/replaced'],
])('%s opens %s', async (name, expectedPathname) => {
  const { getPathname } = await renderScreen(DocumentScreen, { params: { id: TARIFFS.id } });

  await pressButton(name);

  expect(getPathname()).toBe(expectedPathname);
});

test.each(['Add a file.', 'Choose the house.'])('an incomplete form says "%s"', async (message) => {
  await renderScreen(NewDocumentScreen, { role: 'manager' });
  await typeText('Title', 'Contract');
  await pressButton('For one house');

  await pressButton('Save');

  expect(await screen.findByText(message)).toBeVisible();
  expect(listCalls('POST /documents')).toEqual([]);
});
