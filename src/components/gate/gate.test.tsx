import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ScannerScreen } from '@/components/passes/ScannerScreen';
import type { PassResponse } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import {
  createErrorReply,
  createPage,
  listCalls,
  mockApi,
  NETWORK_FAILURE,
} from '@/testing/mockApi';
import { buildPass } from '@/testing/passes';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';

import { GateScreen } from './GateScreen';

const PASS = buildPass();
const ENTRY_ROUTE = 'POST /passes/pass-1/entries';

async function renderGate(pass = PASS) {
  mockApi({
    'GET /passes': createPage([pass]),
    'GET /pass-entries': createPage([]),
    'GET /entry-requests': createPage([]),
  });
  await renderScreen(GateScreen, { role: 'guard' });
  await screen.findByText(/List updated/);
}

async function searchFor(text: string) {
  await typeText('Code, plate, guest or house', text);
}

async function admitGuest() {
  await searchFor('4821');
  await pressButton('Mark used');
  await waitFor(() => expect(screen.queryByDisplayValue('4821')).toBeNull());
}

describe('search', () => {
  test('finds a listed code without the server', async () => {
    await renderGate();
    await searchFor('482 915');

    expect(screen.getByText('Taras Melnyk')).toBeVisible();
    expect(listCalls('POST /passes/lookup')).toEqual([]);
  });

  test('looks up an unlisted code and says why it is refused', async () => {
    const revokedAt = '2027-05-10T08:00:00Z';
    mockApi({ 'POST /passes/lookup': buildPass({ id: 'pass-2', status: 'revoked', revokedAt }) });
    await renderGate();
    await searchFor('111111');

    expect(await screen.findByText('Revoked on 10 May, 11:00')).toBeVisible();
  });

  test('says that an unlisted code cannot be checked offline', async () => {
    mockApi({ 'POST /passes/lookup': NETWORK_FAILURE });
    await renderGate();
    await setOffline(true);
    await searchFor('111111');

    expect(await screen.findByText('Not in the saved list')).toBeVisible();
  });

  test('refuses a listed pass that starts later', async () => {
    await renderGate(buildPass({ validFrom: '2027-05-10T15:00:00Z' }));
    await searchFor('taras');

    expect(screen.getByText('Not valid until 10 May, 18:00')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Mark used' })).toBeNull();
  });

  test('shows the age of the list', async () => {
    await renderGate();
    await setOffline(true);
    await advanceTime(5 * 60_000);

    expect(screen.getByText('List updated 5 minutes ago')).toBeVisible();
  });
});

describe('entry', () => {
  test('shows the refusal of the server and queues nothing', async () => {
    mockApi({ [ENTRY_ROUTE]: createErrorReply(409, 'pass_used', 'Already used.') });
    await renderGate();
    await searchFor('4821');
    await pressButton('Mark used');

    expect(await screen.findByText('Don’t let in')).toBeVisible();
    expect(listCalls(ENTRY_ROUTE)).toHaveLength(1);
  });

  describe('on a pass revoked since the list loaded', () => {
    const revokedPass = buildPass({ status: 'revoked', revokedAt: '2027-05-10T08:00:00Z' });

    async function attemptEntry(refetchedPasses: PassResponse[]) {
      await renderGate();
      mockApi({
        [ENTRY_ROUTE]: createErrorReply(409, 'pass_revoked', 'Revoked.'),
        'GET /passes/pass-1': revokedPass,
        'GET /passes': createPage(refetchedPasses),
      });
      await searchFor('4821');
      await pressButton('Mark used');
      await advanceTime(1000);
    }

    test('keeps the refusal on screen after the list drops the pass', async () => {
      await attemptEntry([]);

      expect(screen.getByText('Don’t let in')).toBeVisible();
    });

    test('refuses the pass offline while a stale list shows it as active', async () => {
      await attemptEntry([PASS]);
      await setOffline(true);
      await searchFor('');
      await searchFor('4821');

      expect(screen.getByText('Revoked on 10 May, 11:00')).toBeVisible();
    });
  });

  test('queues an unanswered attempt under the same clientId', async () => {
    mockApi({ [ENTRY_ROUTE]: ({ body }) => (body.isOffline ? {} : NETWORK_FAILURE) });
    await renderGate();
    await admitGuest();

    const [attempt, retry] = listCalls(ENTRY_ROUTE);
    expect(retry?.body).toMatchObject({ clientId: attempt?.body.clientId, isOffline: true });
  });

  test('refuses a used one-time pass that a stale list still shows as active', async () => {
    mockApi({ [ENTRY_ROUTE]: {} });
    await renderGate();
    await admitGuest();
    await searchFor('4821');

    expect(screen.getByText('Used on 10 May, 12:00')).toBeVisible();
  });

  test('admits a permanent pass again under a new clientId', async () => {
    mockApi({ [ENTRY_ROUTE]: {} });
    await renderGate(buildPass({ type: 'permanent' }));
    await admitGuest();
    await admitGuest();

    expect(new Set(listCalls(ENTRY_ROUTE).map(({ body }) => body.clientId)).size).toBe(2);
  });

  test('keeps a queued entry that the server rejects, with the reason', async () => {
    mockApi({ [ENTRY_ROUTE]: createErrorReply(404, 'not_found', 'Not found.') });
    await renderGate();
    await setOffline(true);
    await admitGuest();

    expect(await screen.findByText('House 12 · KA 4821 BI · Not found.')).toBeVisible();
  });
});

describe('scanner', () => {
  async function fireScannerEvent(eventName: string, text?: string) {
    mockApi({ 'GET /passes': createPage([]) });
    await renderScreen(ScannerScreen, { role: 'guard' });
    await act(async () => fireEvent(screen.getByTestId('qr-scanner'), eventName, text));
  }

  test('refuses a QR code that is not a pass', async () => {
    mockApi({ 'POST /passes/lookup': createErrorReply(404, 'pass_not_found', 'No pass.') });
    await fireScannerEvent('scan', 'a shop receipt');

    expect(await screen.findByText('No such pass')).toBeVisible();
  });

  test('offers Settings when the camera permission is denied', async () => {
    await fireScannerEvent('permissionDenied');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });
});
