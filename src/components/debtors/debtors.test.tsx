import { screen } from '@testing-library/react-native';

import type { DebtorResponse } from '@/http/generated/api.schemas';
import { HOUSE_ID } from '@/testing/bills';
import { pressButton } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { DebtorsScreen } from './DebtorsScreen';

const OPTIONS = { role: 'accountant', now: '2027-05-10T09:00:00Z' } as const;
const DEBTOR: DebtorResponse = {
  houseId: HOUSE_ID,
  householdId: 'household',
  houseNumber: '12',
  isClosed: false,
  name: 'Olena Koval',
  phone: '+380501112233',
  hasMembers: true,
  debt: 500,
  overdueAmount: 500,
  overdueCount: 1,
  oldestDueDate: '2027-04-20',
  remindedAt: null,
};

beforeEach(() =>
  mockApi({
    'GET /bills/debtors': {
      ...createPage([DEBTOR]),
      totalDebt: 500,
      debtorCount: 1,
      statementImportedAt: '2027-05-07T09:00:00Z',
    },
    'POST /bills/debtors/remind': { remindedCount: 1, unreachableCount: 0 },
  }),
);

test('a debt shows its age in days', async () => {
  await renderScreen(DebtorsScreen, OPTIONS);

  expect(await screen.findByText('20 days late')).toBeOnTheScreen();
});

test('a debtor opens the bills of its house', async () => {
  const { getPathname } = await renderScreen(DebtorsScreen, OPTIONS);

  await pressButton(/House 12/);
  await pressButton('All bills of this house');

  expect(getPathname()).toBe('/bills');
});

test('reminding says when a statement was last imported', async () => {
  await renderScreen(DebtorsScreen, OPTIONS);

  await pressButton('Remind everyone');

  expect(screen.getByText(/imported on 7 May.*once a day/)).toBeOnTheScreen();
});

test('one house is reminded from its menu', async () => {
  await renderScreen(DebtorsScreen, OPTIONS);

  await pressButton(/House 12/);
  await pressButton('Remind');
  await pressButton('Remind');

  expect(listCalls('POST /bills/debtors/remind')[0]?.body).toEqual({ houseId: HOUSE_ID });
});
