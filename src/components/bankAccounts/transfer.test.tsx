import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, typeText } from '@/testing/interactions';
import { listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { TransferScreen } from './TransferScreen';

const ROUTE = 'GET /bills/transfer-details';
const DETAILS = {
  recipientName: 'Town',
  iban: 'UA21',
  taxCode: '32855961',
  purpose: 'буд. 12',
  amount: 93400,
  paymentLink: 'https://bank.gov.ua/qr/QkNE',
};

async function renderDetails() {
  mockApi({ [ROUTE]: DETAILS });
  await renderScreen(TransferScreen, { role: 'owner' });
  await screen.findByText(DETAILS.purpose);
  return jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
}

test('the button opens the payment link', async () => {
  const openUrlSpy = await renderDetails();

  await pressButton('Pay in bank app');

  await waitFor(() => expect(openUrlSpy).toHaveBeenCalledWith(DETAILS.paymentLink));
});

test('the link is for the changed amount', async () => {
  await renderDetails();
  await pressButton(/Change the amount/);
  await typeText('Amount', '6000');
  await pressButton('Done');

  await pressButton('Pay in bank app');

  expect(listCalls(ROUTE).at(-1)).toMatchObject({ params: { amount: 600000 } });
});
