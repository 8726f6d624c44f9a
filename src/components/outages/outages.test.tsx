import { screen } from '@testing-library/react-native';

import type { OutageResponse } from '@/http/generated/api.schemas';
import { chooseTime, pressButton } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';

import { OutageFormScreen } from './OutageFormScreen';
import { OutageNotices } from './OutageNotices';
import { OutageScreen } from './OutageScreen';
import { OutagesScreen } from './OutagesScreen';

const OUTAGE: OutageResponse = {
  id: 'outage-1',
  kind: 'water',
  description: 'Replacing the pump.',
  status: 'planned',
  startsAt: '2027-05-11T07:00:00Z',
  expectedEndAt: '2027-05-11T11:00:00Z',
  expiresAt: '2027-05-12T11:00:00Z',
  endedAt: null,
  streets: [],
  affectsCaller: true,
};

describe('outage notice', () => {
  const renderNotices = (now: string) =>
    renderScreen(() => <OutageNotices outages={[OUTAGE]} />, { now });

  test.each([
    ['2027-05-10T09:00:00Z', 'Planned · Tomorrow, 10:00–14:00'],
    ['2027-05-11T08:00:00Z', 'Now · Until about 14:00'],
    ['2027-05-11T12:00:00Z', 'Now · Taking longer than expected'],
  ])('at %s reads "%s"', async (now, expectedText) => {
    await renderNotices(now);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('disappears at expiresAt without a new response', async () => {
    await renderNotices('2027-05-12T10:59:30Z');
    await screen.findByText('Water outage');

    await advanceTime(60_000);

    expect(screen.queryByText('Water outage')).toBeNull();
  });
});

test('the list marks a cancelled outage', async () => {
  mockApi({ 'GET /outages': createPage([{ ...OUTAGE, status: 'cancelled' }]) });
  await renderScreen(OutagesScreen, { role: 'guard' });

  await pressButton('Past');

  expect(await screen.findByText('Cancelled · Tomorrow, 10:00–14:00')).toBeVisible();
});

describe('outage', () => {
  beforeEach(() => mockApi({ 'GET /outages/outage-1': OUTAGE }));

  test('can be cancelled by a manager before it starts', async () => {
    await renderScreen(OutageScreen, { role: 'manager', params: { id: OUTAGE.id } });

    await pressButton('Cancel outage');
    await pressButton('Yes, cancel it');

    expect(listCalls('POST /outages/outage-1/end')).toHaveLength(1);
  });

  test('is read-only for a guard', async () => {
    await renderScreen(OutageScreen, { role: 'guard', params: { id: OUTAGE.id } });
    await screen.findByText(OUTAGE.description);

    expect(screen.queryByRole('button', { name: /Update|Cancel outage/ })).toBeNull();
  });
});

describe('outage form', () => {
  beforeEach(() => renderScreen(OutageFormScreen, { role: 'manager' }));

  test('leaves the start of a current outage to the server', async () => {
    await pressButton('Announce');

    expect(listCalls('POST /outages')[0]?.body).toMatchObject({ startsAt: null });
  });

  test('sends the start of a planned outage', async () => {
    await pressButton('Already started');

    await pressButton('Announce');

    expect(listCalls('POST /outages')[0]?.body.startsAt).toBe('2027-05-10T10:00:00.000Z');
  });
});

test('an outage without an end stays on Home', async () => {
  const outage = { ...OUTAGE, expectedEndAt: null, expiresAt: null };
  await renderScreen(() => <OutageNotices outages={[outage]} />, { now: '2027-05-20T09:00:00Z' });

  expect(await screen.findByText('Now · No known end yet')).toBeVisible();
});

test('a manager announces an outage on one street with no known end', async () => {
  mockApi({ 'GET /outages/streets': { streets: ['Lypova', 'Ozerna'] } });
  await renderScreen(OutageFormScreen, { role: 'manager' });

  await pressButton('Lypova');
  await pressButton('No known end');
  await pressButton('Announce');

  expect(listCalls('POST /outages')[0]?.body).toMatchObject({
    streets: ['Lypova'],
    expectedEndAt: null,
  });
});

test('correcting the start of a running outage sends only the start', async () => {
  await renderScreen(() => <OutageFormScreen outage={OUTAGE} />, {
    role: 'manager',
    now: '2027-05-11T08:00:00Z',
  });

  await chooseTime('Start', '09:00');
  await pressButton('Save');

  expect(listCalls('PATCH /outages/outage-1')[0]?.body).toEqual({
    startsAt: '2027-05-11T06:00:00.000Z',
  });
});
