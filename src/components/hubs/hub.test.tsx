import { screen } from '@testing-library/react-native';

import type { SiaStatus } from '@/http/generated/api.schemas';
import { pressButton } from '@/testing/interactions';
import { listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';

import { HubScreen } from './HubScreen';

const KEY = '0123456789ABCDEF';

function mockStatus(status: SiaStatus) {
  mockApi({
    'GET /houses/house-1/sia-account': {
      houseNumber: '12',
      status,
      account: status === 'not_connected' ? null : 'A1B2C3',
      receiverHost: 'hubs.sadyba.test',
      receiverPort: 7700,
      testIntervalMinutes: 5,
    },
    'POST /houses/house-1/sia-account': { account: 'A1B2C3', key: KEY },
  });
}

async function renderHub(status: SiaStatus) {
  mockStatus(status);
  await renderScreen(HubScreen, { role: 'manager', params: { id: 'house-1' } });
  await advanceTime(100);
}

it('shows the installer’s settings with the new key', async () => {
  await renderHub('not_connected');
  mockStatus('waiting');

  await pressButton('Connect a hub');
  await advanceTime(100);

  for (const text of [KEY, 'A1B2C3', 'hubs.sadyba.test', '7700']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows the first message without a refresh', async () => {
  await renderHub('waiting');
  mockStatus('online');

  await advanceTime(3100);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

it('asks before it replaces a working key', async () => {
  await renderHub('online');

  await pressButton('Issue a new key');

  expect(screen.getByText('Replace the key?')).toBeOnTheScreen();
  expect(listCalls('POST /houses/house-1/sia-account')).toHaveLength(0);
});
