import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { BookingResponse, FacilityResponse, SlotResponse } from '@/http/generated/api.schemas';
import { invalidateResources } from '@/http/queryClient';
import { useToastStore } from '@/stores/useToastStore';
import { getSocket } from '@/testing/fakeSocket';
import { chooseTime, pressButton, typeText } from '@/testing/interactions';
import {
  createErrorReply,
  createPage,
  listCalls,
  mockApi,
  NETWORK_FAILURE,
} from '@/testing/mockApi';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';

import { BookingsScreen } from './BookingsScreen';
import { EditFacilityScreen } from './EditFacilityScreen';
import { FacilitiesScreen } from './FacilitiesScreen';
import { MaintenanceBlockScreen } from './MaintenanceBlockScreen';

const COURT: FacilityResponse = {
  id: 'court',
  townId: 'town',
  name: 'Tennis court',
  slotMinutes: 90,
  openFrom: '08:00',
  openTo: '00:00',
  active: true,
};

const BOOKING: BookingResponse = {
  id: 'booking-1',
  facilityId: COURT.id,
  facilityName: COURT.name,
  userId: 'owner',
  userName: 'Olena Koval',
  houseNumber: '12',
  kind: 'slot',
  status: 'booked',
  start: '2027-05-10T15:00:00Z',
  end: '2027-05-10T16:00:00Z',
  cancellableUntil: '2027-05-10T13:00:00Z',
  canCancel: true,
  blockReason: null,
  cancellationReason: null,
  createdAt: '2027-05-09T09:00:00Z',
};

function createSlot(start: string, overrides: Partial<SlotResponse> = {}): SlotResponse {
  const end = new Date(Date.parse(start) + 3_600_000).toISOString();
  const flags = { isTaken: false, isMine: false, isMaintenance: false, isPast: false };
  return { start, end, ...flags, ...overrides };
}

function mockSlots(...slots: SlotResponse[]): void {
  mockApi({ 'GET /facilities/court/slots': createPage(slots) });
}

beforeEach(() => {
  mockApi({ 'GET /facilities': createPage([COURT]), 'GET /bookings': createPage([BOOKING]) });
  mockSlots(createSlot('2027-05-10T10:00:00Z'), createSlot(BOOKING.start));
});

describe('booking form', () => {
  test.each(['2027-03-27T16:00:00Z', '2027-03-28T15:00:00Z'])(
    'shows %s as 18:00',
    async (start) => {
      mockSlots(createSlot(start));
      await renderScreen(BookingsScreen, { now: '2027-03-27T09:00:00Z' });

      expect(await screen.findByRole('radio', { name: '18:00' })).toBeVisible();
    },
  );

  test('opens on tomorrow when today has no free slot', async () => {
    mockSlots(createSlot(BOOKING.start, { isTaken: true }));
    await renderScreen(BookingsScreen);

    expect(await screen.findByRole('radio', { name: 'Tomorrow', checked: true })).toBeVisible();
  });

  test('says until when the selected slot can be cancelled', async () => {
    await renderScreen(BookingsScreen);

    await pressButton('18:00');

    expect(screen.getByText('You can cancel until 16:00.')).toBeVisible();
  });

  test('warns that a slot within 2 hours cannot be cancelled', async () => {
    await renderScreen(BookingsScreen);

    await pressButton('13:00');

    expect(screen.getByText(/can’t be cancelled/)).toBeVisible();
  });

  test('deselects a slot that someone else takes', async () => {
    await renderScreen(BookingsScreen);
    await pressButton('18:00');

    mockSlots(createSlot(BOOKING.start, { isTaken: true }));
    getSocket().receiveEvent('booking:changed');

    await screen.findByRole('radio', { name: '18:00, Taken' });
    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  });

  test('renews the client id for another slot but not for a retry', async () => {
    mockApi({ 'POST /bookings': createErrorReply(503, 'unavailable', 'Try later.') });
    await renderScreen(BookingsScreen);

    await pressButton('18:00');
    await pressButton(/^Book Mon/);
    await pressButton(/^Book Mon/);
    await pressButton('13:00');
    await pressButton(/^Book Mon/);

    const [firstId, retryId, otherId] = listCalls('POST /bookings').map(
      ({ body }) => body.clientId,
    );
    expect(retryId).toBe(firstId);
    expect(otherId).not.toBe(firstId);
  });

  test('disables Book offline', async () => {
    await renderScreen(BookingsScreen);
    await pressButton('18:00');

    await setOffline(true);

    expect(screen.getByRole('button', { name: /^Book Mon/ })).toBeDisabled();
  });
});

test('My bookings offers no cancellation past the deadline', async () => {
  await renderScreen(BookingsScreen, { now: '2027-05-10T13:01:00Z' });

  await pressButton('My bookings · 1');

  expect(await screen.findByText(/can’t be cancelled/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('My bookings omits the cancellation deadline of a started booking', async () => {
  await renderScreen(BookingsScreen, {
    params: { section: 'upcoming' },
    now: '2027-05-10T15:30:00Z',
  });

  await screen.findByText('Booked');

  expect(screen.queryByText(/can’t be cancelled/)).toBeNull();
});

test.each([
  ['upcoming', 'Upcoming'],
  ['past', 'Past'],
])('section=%s opens My bookings on %s', async (section, expectedFilter) => {
  await renderScreen(BookingsScreen, { params: { section } });

  expect(await screen.findByRole('radio', { name: expectedFilter, checked: true })).toBeVisible();
});

describe('manager', () => {
  test('cannot cancel a booking without a reason', async () => {
    await renderScreen(BookingsScreen, { role: 'manager' });

    await pressButton(/Olena Koval/);
    await pressButton('Cancel booking');

    expect(await screen.findByText('Fill in this field.')).toBeVisible();
    expect(listCalls('POST /bookings/booking-1/cancel')).toEqual([]);
  });

  test('blocks a facility that closes at 00:00 until the end of the day', async () => {
    await renderScreen(MaintenanceBlockScreen, { role: 'manager', params: { day: '2027-05-11' } });

    await typeText('Reason', 'New surface');
    await pressButton('Block time');

    expect(listCalls('POST /facilities/court/blocks')[0]?.body).toMatchObject({
      start: '2027-05-11T05:00:00.000Z',
      end: '2027-05-11T21:00:00.000Z',
      cancelBookings: false,
    });
  });

  test('sees the hours and slot length of a facility', async () => {
    await renderScreen(FacilitiesScreen, { role: 'manager' });

    expect(await screen.findByText('08:00–24:00 · 1 h 30 min')).toBeVisible();
  });

  test('edits the current values of a facility that changed since the last visit', async () => {
    mockApi({ 'GET /facilities/court': COURT });
    await renderScreen(EditFacilityScreen, { role: 'manager', params: { id: COURT.id } });
    await screen.findByDisplayValue(COURT.name);
    await act(async () => router.back());
    await advanceTime(100);

    mockApi({ 'GET /facilities/court': { ...COURT, name: 'Padel court' } });
    await act(async () => router.push(`/screen?id=${COURT.id}`));

    expect(await screen.findByDisplayValue('Padel court')).toBeVisible();
  });

  test('is asked before closing a facility', async () => {
    mockApi({ 'GET /facilities/court': COURT });
    await renderScreen(EditFacilityScreen, { role: 'manager', params: { id: COURT.id } });

    await pressButton('Close this place');

    expect(await screen.findByText(/future bookings will be cancelled/)).toBeVisible();
    expect(listCalls('PATCH /facilities/court')).toEqual([]);
  });
});

test('a 24-hour slot ends at 24:00', async () => {
  mockSlots(createSlot('2027-05-10T21:00:00Z', { end: '2027-05-11T21:00:00Z' }));
  await renderScreen(BookingsScreen);

  await pressButton('00:00');

  expect(screen.getByText(/00:00–24:00/)).toBeVisible();
});

describe('a booking whose reply is lost', () => {
  const mockSavedSlot = () => mockSlots(createSlot(BOOKING.start, { isTaken: true, isMine: true }));

  async function bookSlot(handleRequest: () => void) {
    mockApi({
      'POST /bookings': () => {
        handleRequest();
        return NETWORK_FAILURE;
      },
    });
    await renderScreen(BookingsScreen);
    await pressButton('18:00');
    await pressButton(/18:00–19:00/);
    await advanceTime(100);
  }

  test('is a success if it was saved', async () => {
    await bookSlot(mockSavedSlot);

    expect(useToastStore.getState().toast?.kind).toBe('success');
  });

  test('is an error if it was not saved', async () => {
    await bookSlot(() => undefined);

    expect(useToastStore.getState().toast?.kind).toBe('error');
  });

  test('becomes a success once a refetch shows it', async () => {
    await bookSlot(() => undefined);

    mockSavedSlot();
    await setOffline(false);
    await act(() => invalidateResources(['bookings']));
    await advanceTime(100);

    expect(useToastStore.getState().toast?.kind).toBe('success');
  });
});

describe('Block time', () => {
  beforeEach(async () => {
    const pool = { ...COURT, id: 'pool', name: 'Pool', openFrom: '10:00', openTo: '18:00' };
    mockApi({ 'GET /facilities': createPage([COURT, pool]) });
    await renderScreen(MaintenanceBlockScreen, { role: 'manager', params: { day: '2027-05-11' } });
    await typeText('Reason', 'Repair');
  });

  test.each(['Tennis court', 'Pool'])(
    'from 12:30 until 15:00 closes %s for 2.5 hours',
    async (name) => {
      await pressButton(name);

      await chooseTime('From', '12:30');
      await chooseTime('Until', '15:00');

      expect(screen.getByText('Closed for 2 h 30 min')).toBeVisible();
    },
  );

  test('takes the hours of the chosen facility', async () => {
    await pressButton('Pool');
    await pressButton('Block time');

    expect(listCalls('POST /facilities/pool/blocks')[0]?.body).toMatchObject({
      start: '2027-05-11T07:00:00.000Z',
      end: '2027-05-11T15:00:00.000Z',
    });
  });

  test('lists the bookings that it will cancel, and cancels only those', async () => {
    mockApi({ 'POST /facilities/court/blocks': createErrorReply(409, 'has_bookings', 'Booked.') });
    await pressButton('Block time');
    expect(await screen.findByText(/18:00–19:00\sOlena Koval · House 12/)).toBeVisible();

    await pressButton('Cancel them and block');

    expect(listCalls('POST /facilities/court/blocks')[1]?.body.bookingIds).toEqual([BOOKING.id]);
  });
});
