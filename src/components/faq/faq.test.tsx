import { screen } from '@testing-library/react-native';

import type { FaqItemResponse } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import { createErrorReply, createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { EditFaqItemScreen } from './EditFaqItemScreen';
import { FaqOrderScreen } from './FaqOrderScreen';
import { FaqScreen } from './FaqScreen';

const WASTE_ITEM: FaqItemResponse = {
  id: 'waste',
  question: { uk: 'Коли вивозять сміття?', en: 'When is waste collected?' },
  answer: { uk: 'У вівторок. Є Wi-Fi.', en: 'On Tuesdays.' },
  order: 0,
};
const UNTRANSLATED_ITEM: FaqItemResponse = {
  id: 'family',
  question: { uk: 'Як додати члена сім’ї?', en: null },
  answer: { uk: 'Надішліть запрошення.', en: null },
  order: 1,
};

beforeEach(() => mockApi({ 'GET /faq': createPage([WASTE_ITEM, UNTRANSLATED_ITEM]) }));

describe('FAQ', () => {
  test('shows an answer in the chosen language', async () => {
    await renderScreen(FaqScreen);

    await pressButton('When is waste collected?');

    expect(screen.getByText('On Tuesdays.')).toBeVisible();
  });

  test('falls back to the other language', async () => {
    await renderScreen(FaqScreen);

    expect(await screen.findByText('Як додати члена сім’ї?')).toBeVisible();
  });

  test.each([
    ["СІМ'Ї", 'Як додати члена сім’ї?'],
    ['tuesdays waste', 'When is waste collected?'],
    ['wifi', 'When is waste collected?'],
    ['сміття', 'When is waste collected?'],
  ])('search for "%s" finds only "%s"', async (searchText, expectedQuestion) => {
    await renderScreen(FaqScreen, { role: 'guard' });

    await typeText('Search questions', searchText);

    expect(await screen.findByText(/\?$/)).toHaveTextContent(expectedQuestion);
  });

  test('lets a manager delete a question after a confirmation', async () => {
    await renderScreen(FaqScreen, { role: 'manager' });
    await pressButton('When is waste collected?');

    await pressButton('Delete');
    expect(listCalls('DELETE /faq/waste')).toEqual([]);
    await pressButton('Delete');

    expect(listCalls('DELETE /faq/waste')).toHaveLength(1);
  });
});

describe('FAQ form', () => {
  beforeEach(async () => {
    mockApi({ 'GET /faq/waste': WASTE_ITEM });
    await renderScreen(EditFaqItemScreen, { role: 'manager', params: { id: WASTE_ITEM.id } });
  });

  test('sends only the cleared translation', async () => {
    await typeText('Question in English', '');
    await typeText('Answer in English', '');

    await pressButton('Save');

    expect(listCalls('PATCH /faq/waste')[0]?.body).toEqual({
      question: { en: null },
      answer: { en: null },
    });
  });

  test('shows the server error of a nested field', async () => {
    const fields = { 'answer.en': 'Fill in this field.' };
    mockApi({ 'PATCH /faq/waste': createErrorReply(422, 'invalid', 'Check the form.', fields) });
    await typeText('Answer in English', '');

    await pressButton('Save');

    expect(await screen.findByText('Fill in this field.')).toBeVisible();
  });
});

test('the order screen saves the item ids in their new order', async () => {
  await renderScreen(FaqOrderScreen, { role: 'manager' });

  await pressButton('Move down: When is waste collected?');
  await pressButton('Save');

  expect(listCalls('PUT /faq/order')[0]?.body).toEqual({ ids: ['family', 'waste'] });
});
