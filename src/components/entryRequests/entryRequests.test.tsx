import { screen } from '@testing-library/react-native';

import type { EntryRequestResponse } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import { createErrorReply, createPage, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';

import { EntryRequestFormScreen } from './EntryRequestFormScreen';
import { EntryRequestOverlay } from './EntryRequestOverlay';
import { EntryRequestScreen } from './EntryRequestScreen';
import { WaitingVisitors } from './WaitingVisitors';

const REQUEST: EntryRequestResponse = {
  id: 'request-1',
  houseId: 'house-12',
  houseNumber: '12',
  guestName: 'Courier',
  plate: null,
  status: 'pending',
  decidedByName: null,
  decidedAt: null,
  entryId: null,
  contacts: [{ displayName: 'Olena', phone: '+380501112233' }],
  createdAt: '2027-05-10T09:00:00Z',
  callOfferedAt: '2027-05-10T09:01:00Z',
  expiresAt: '2027-05-10T09:10:00Z',
};

describe('guard', () => {
  async function renderRequest() {
    mockApi({ 'GET /entry-requests/request-1': REQUEST });
    await renderScreen(EntryRequestScreen, { role: 'guard', params: { id: REQUEST.id } });
    await screen.findByText('Waiting for an answer');
  }

  test('cannot ask without choosing a house', async () => {
    await renderScreen(EntryRequestFormScreen, { role: 'guard' });
    await typeText('Guest’s name', 'Courier');
    await pressButton('Ask the household');

    expect(await screen.findByText('Fill in this field.')).toBeVisible();
    expect(listCalls('POST /entry-requests')).toEqual([]);
  });

  test('is offered the call after 60 seconds', async () => {
    await renderRequest();
    await advanceTime(55_000);
    expect(screen.queryByText('Call Olena')).toBeNull();

    await advanceTime(6000);
    expect(screen.getByText('Call Olena')).toBeVisible();
  });

  test('sees a request expire offline, with its phones and a way to log the entry', async () => {
    await renderRequest();
    await setOffline(true);
    await advanceTime(10 * 60_000);

    expect(screen.getByText('Nobody answered')).toBeVisible();
    expect(screen.getByText('Call Olena')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Log an entry' })).toBeEnabled();
  });

  test('receives the answer by polling when no socket event arrives', async () => {
    await renderRequest();
    mockApi({ 'GET /entry-requests/request-1': { ...REQUEST, status: 'declined' } });
    await advanceTime(5000);

    expect(await screen.findByText('Entry declined')).toBeVisible();
  });
});

describe('household', () => {
  test('learns who answered first', async () => {
    const message = 'Andrii has already let this visitor in.';
    mockApi({
      'GET /entry-requests': createPage([REQUEST]),
      'PUT /entry-requests/request-1/decision': createErrorReply(
        409,
        'entry_request_approved',
        message,
      ),
    });
    await renderScreen(EntryRequestOverlay);
    await screen.findByText('Courier');
    await advanceTime(1000);
    await pressButton('Decline');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test.each(['Let in', 'Decline'])('cannot press %s in the first second', async (name) => {
    mockApi({ 'GET /entry-requests': createPage([REQUEST]) });
    await renderScreen(EntryRequestOverlay);
    expect(await screen.findByRole('button', { name })).toBeDisabled();

    await advanceTime(1000);
    expect(screen.getByRole('button', { name })).toBeEnabled();
  });

  test('can return to a visitor after Answer later', async () => {
    mockApi({ 'GET /entry-requests': createPage([REQUEST]) });
    const { getPathname } = await renderScreen(WaitingVisitors);
    await pressButton(/A visitor is waiting/);

    expect(getPathname()).toBe('/entry-requests/request-1');
  });

  test('sees the next visitor after dismissing the longest-waiting one', async () => {
    const newerRequest = { ...REQUEST, id: 'request-2', guestName: 'Taxi' };
    mockApi({ 'GET /entry-requests': createPage([newerRequest, REQUEST]) });
    await renderScreen(EntryRequestOverlay);
    await screen.findByText('Courier');
    await pressButton('Answer later');

    expect(screen.getByText('Taxi')).toBeVisible();
  });
});
