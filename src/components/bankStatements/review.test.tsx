import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '@/testing/interactions';
import { listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { BankTransactionsScreen } from './BankTransactionsScreen';

const ASSIGN_ROUTE = 'POST /bank-transactions/t1/assign';

async function renderSplit() {
  const suggestions = ['7', '14'].map((number) => ({ houseId: number, houseNumber: number }));
  mockApi({
    'GET /bank-transactions': {
      items: [
        {
          id: 't1',
          status: 'unmatched',
          paidOn: '2026-01-05',
          unpostedAmount: 50000,
          payments: [],
          suggestions,
        },
      ],
      nextCursor: null,
    },
    [ASSIGN_ROUTE]: {},
  });
  await renderScreen(BankTransactionsScreen, { role: 'accountant' });
  await pressButton('Split');
  await typeText('House 7', '200');
}

test('a split cannot be posted until its parts add up', async () => {
  await renderSplit();

  expect(screen.getByRole('button', { name: 'Post the parts' })).toBeDisabled();
});

test('a split sends the part of each house', async () => {
  await renderSplit();
  await typeText('House 14', '300');

  await pressButton('Post the parts');

  expect(listCalls(ASSIGN_ROUTE)[0]?.body).toMatchObject({
    parts: [
      { houseId: '7', amount: 20000 },
      { houseId: '14', amount: 30000 },
    ],
  });
});
