import { fireEvent, screen } from '@testing-library/react-native';

import type { EventDetailResponse, Role } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { EditEventScreen } from './EditEventScreen';
import { EventScreen } from './EventScreen';
import { EventsScreen } from './EventsScreen';

const EVENT: EventDetailResponse = {
  id: 'event-1',
  title: 'Spring fair',
  description: 'Honey and seedlings.',
  category: 'holiday',
  place: 'By the pier',
  startsAt: '2027-05-15T09:00:00Z',
  endsAt: '2027-05-15T12:00:00Z',
  status: 'scheduled',
  goingCount: 34,
  goingIds: [],
  isGoing: false,
};

async function renderEvent(event: EventDetailResponse, role: Role = 'owner') {
  mockApi({ 'GET /events/event-1': event });
  await renderScreen(EventScreen, { role, params: { id: event.id } });
  await screen.findByText(event.title);
}

describe('event list', () => {
  test('shows the start in town time and the attendee count', async () => {
    mockApi({ 'GET /events': createPage([EVENT]) });
    await renderScreen(EventsScreen);

    expect(await screen.findByText('Saturday, 12:00 · 34 going')).toBeVisible();
  });

  test('requests the chosen period and category', async () => {
    mockApi({ 'GET /events': createPage([]) });
    await renderScreen(EventsScreen);

    await pressButton('Past');
    await pressButton('Sport');

    expect(listCalls('GET /events').at(-1)?.params).toEqual({ period: 'past', category: 'sport' });
  });

  test('offers no Create to a resident', async () => {
    mockApi({ 'GET /events': createPage([]) });
    await renderScreen(EventsScreen);
    await screen.findByText('No events yet');

    expect(screen.queryByRole('button', { name: /Create event|New event/ })).toBeNull();
  });
});

describe('event', () => {
  test('withdraws the attendance of a user who is going', async () => {
    await renderEvent({ ...EVENT, isGoing: true });

    await pressButton('Not going');

    expect(listCalls('PUT /events/event-1/attendance')[0]?.body).toEqual({ going: false });
  });

  test('promises no reminder within 2 hours of the start', async () => {
    await renderEvent({ ...EVENT, isGoing: true, startsAt: '2027-05-10T10:00:00Z' });

    expect(screen.queryByText(/remind you/)).toBeNull();
  });

  test.each(['ended', 'cancelled'] as const)('has no actions once %s', async (status) => {
    await renderEvent({ ...EVENT, status }, 'manager');

    expect(screen.queryByRole('button', { name: /I’m going|Actions/ })).toBeNull();
  });
});

describe('event form', () => {
  beforeEach(async () => {
    mockApi({ 'GET /events/event-1': EVENT, 'PATCH /events/event-1': EVENT });
    await renderScreen(EditEventScreen, { role: 'manager', params: { id: EVENT.id } });
  });

  test('keeps the duration when the start moves', async () => {
    await pressButton('Starts: 15 May');
    fireEvent.press(await screen.findByText('20'));

    await pressButton('Save');

    expect(listCalls('PATCH /events/event-1')[0]?.body).toMatchObject({
      startsAt: '2027-05-20T09:00:00.000Z',
      endsAt: '2027-05-20T12:00:00.000Z',
    });
  });

  test('requires a place', async () => {
    await typeText('Place', ' ');

    await pressButton('Save');

    expect(await screen.findByText('Fill in this field.')).toBeVisible();
  });
});
