import { screen } from '@testing-library/react-native';

import { isBorrowTooLong } from '@/domain/sharing/intervals';
import type { BorrowResponse, SharedItemResponse } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import { createPage, listCalls, mockApi, NETWORK_FAILURE } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { BorrowScreen } from './BorrowScreen';
import { BorrowsScreen } from './BorrowsScreen';
import { EditItemScreen } from './EditItemScreen';
import { ItemScreen } from './ItemScreen';
import { NewBorrowScreen } from './NewBorrowScreen';
import { SharingScreen } from './SharingScreen';

const VAN: SharedItemResponse = {
  id: 'van',
  townId: 'town',
  kind: 'car',
  name: 'Electric van',
  rules: 'Return it charged.',
  active: true,
  photo: null,
  isAvailable: true,
  busyUntil: null,
};

const BORROW: BorrowResponse = {
  id: 'borrow-1',
  itemId: VAN.id,
  itemName: VAN.name,
  itemKind: VAN.kind,
  itemPhoto: null,
  userId: 'owner',
  userName: 'Olena Koval',
  userPhone: null,
  houseNumber: '12',
  start: '2027-05-12T07:00:00Z',
  end: '2027-05-13T21:00:00Z',
  status: 'requested',
  isLate: false,
  hasConflict: false,
  awaitsReturn: false,
  canCancel: true,
  canReturn: false,
  comment: '',
  reason: null,
  returnedAt: null,
  createdAt: '2027-05-09T09:00:00Z',
};

beforeEach(() => {
  mockApi({
    'GET /shared-items/van': VAN,
    'GET /shared-items/van/busy-periods': createPage([
      { start: BORROW.start, end: BORROW.end, isMine: false },
    ]),
    'GET /borrows/borrow-1': BORROW,
  });
});

test.each([
  ['2027-05-13T07:00:00Z', false],
  ['2027-05-13T07:15:00Z', true],
])('isBorrowTooLong from 2027-05-10T07:00:00Z to %s is %s', (end, expected) => {
  expect(isBorrowTooLong({ start: '2027-05-10T07:00:00Z', end })).toBe(expected);
});

describe('item', () => {
  const params = { id: VAN.id };

  test('is listed as late once busyUntil has passed', async () => {
    const lateVan = { ...VAN, isAvailable: false, busyUntil: '2027-05-09T09:00:00Z' };
    mockApi({ 'GET /shared-items': createPage([lateVan]) });
    await renderScreen(SharingScreen);

    expect(await screen.findByText('Return is late')).toBeVisible();
  });

  test('marks the days of a busy interval, but not the day at whose start it ends', async () => {
    await renderScreen(ItemScreen, { params });

    const busyDays = await screen.findAllByLabelText(/Taken/);

    expect(busyDays.map((day) => day.props.accessibilityLabel)).toEqual([
      '12 May · Taken',
      '13 May · Taken',
    ]);
  });

  test('is retired only after a confirmation', async () => {
    await renderScreen(ItemScreen, { role: 'manager', params });

    await pressButton('Actions');
    await pressButton('Retire');

    expect(await screen.findByText(/future borrows will be cancelled/)).toBeVisible();
    expect(listCalls('PATCH /shared-items/van')).toEqual([]);
  });

  test('can have its rules cleared', async () => {
    await renderScreen(EditItemScreen, { role: 'manager', params });

    await typeText('Rules', '');
    await pressButton('Save');

    expect(listCalls('PATCH /shared-items/van')[0]?.body).toMatchObject({ rules: '' });
  });
});

describe('borrow form', () => {
  test('starts today at the next quarter of an hour', async () => {
    await renderScreen(NewBorrowScreen, { params: { id: VAN.id }, now: '2027-05-10T09:05:00Z' });

    await pressButton('Send request');

    expect(listCalls('POST /borrows')[0]?.body.start).toBe('2027-05-10T09:15:00.000Z');
  });

  test('warns of an overlap with a busy interval', async () => {
    await renderScreen(NewBorrowScreen, { params: { id: VAN.id, day: '2027-05-12' } });

    expect(await screen.findByText('Already taken')).toBeVisible();
  });
});

describe('borrow', () => {
  const params = { id: BORROW.id };

  test('is cancelled by its borrower after a confirmation', async () => {
    await renderScreen(BorrowScreen, { params });

    await pressButton('Cancel borrow');
    await pressButton('Cancel borrow');

    expect(listCalls('PUT /borrows/borrow-1/status')[0]?.body).toEqual({ status: 'cancelled' });
  });

  test('is rejected with the reason of the manager', async () => {
    await renderScreen(BorrowScreen, { role: 'manager', params });

    await pressButton('Reject');
    await typeText('Reason (optional)', 'In repair');
    await pressButton('Reject');

    expect(listCalls('PUT /borrows/borrow-1/status')[0]?.body).toEqual({
      status: 'rejected',
      reason: 'In repair',
    });
  });

  test('shows its approval when the refetch fails', async () => {
    await renderScreen(BorrowScreen, { role: 'manager', params });
    await screen.findByText(BORROW.itemName);
    mockApi({
      'PUT /borrows/borrow-1/status': { ...BORROW, status: 'approved' },
      'GET /borrows/borrow-1': NETWORK_FAILURE,
    });

    await pressButton('Approve');

    expect(await screen.findByRole('button', { name: 'Cancel borrow' })).toBeVisible();
  });

  test('cannot be approved while it has a conflict', async () => {
    mockApi({ 'GET /borrows/borrow-1': { ...BORROW, hasConflict: true } });
    await renderScreen(BorrowScreen, { role: 'manager', params });

    expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});

test('the queue opens on the filter of its link', async () => {
  mockApi({ 'GET /borrows': createPage([]) });
  await renderScreen(BorrowsScreen, { role: 'manager', params: { filter: 'late' } });

  expect(await screen.findByText('Nobody is late')).toBeVisible();
});

describe('handover', () => {
  async function renderBorrow(overrides: Partial<BorrowResponse>) {
    mockApi({ 'GET /borrows/borrow-1': { ...BORROW, ...overrides } });
    await renderScreen(BorrowScreen, { role: 'manager', params: { id: BORROW.id } });
    await screen.findByText(VAN.name);
  }

  test('an overdue item is shown as out today', async () => {
    await renderScreen(ItemScreen, { params: { id: VAN.id }, now: '2027-05-16T09:00:00Z' });

    expect(await screen.findByText(/^Still out/)).toBeVisible();
    expect(screen.queryByText('Free all day')).toBeNull();
  });

  test('a request cannot be approved while the item is overdue', async () => {
    await renderBorrow({ awaitsReturn: true });

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test.each([
    [true, 'Mark returned'],
    [false, 'Cancel borrow'],
  ])('with the item out = %s, the only action is "%s"', async (isOut, expectedLabel) => {
    await renderBorrow({ status: 'approved', canReturn: isOut, canCancel: !isOut });

    expect(screen.getByText(/^(Mark returned|Cancel borrow)$/)).toHaveTextContent(expectedLabel);
  });
});
