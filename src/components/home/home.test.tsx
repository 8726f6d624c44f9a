import { screen } from '@testing-library/react-native';

import type {
  DispatchSummary,
  HomeResponse,
  QueueSummary,
  SetupChecklist,
} from '@/http/generated/api.schemas';
import { pressButton } from '@/testing/interactions';
import { createPage, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/renderScreen';

import { HomeScreen } from './HomeScreen';

const HOME: HomeResponse = {
  townName: 'Sosnovyi Bir',
  house: { id: 'house-12', number: '12' },
  unreadNotificationCount: 0,
  unreadPostCount: 0,
  alarm: { activeIncident: null, openIncidentCount: 0 },
  requests: {
    openCount: 2,
    unreadReplyCount: 1,
    newCount: 0,
    longUnansweredCount: 0,
    lateCount: 0,
  },
  bills: { dueAmount: 324050, dueCount: 3, overdueCount: 1, pendingCount: 0 },
  nextEvent: null,
  pendingPollCount: 0,
  outages: [],
  queues: null,
  setup: null,
};
const QUEUES: QueueSummary = {
  orders: { openCount: 0, newCount: 0, lateCount: 0, proposalCount: 0, nextSlotStart: null },
  sharing: { itemCount: 0, availableCount: 0, requestedCount: 0, lateCount: 0 },
  paymentReviewCount: 0,
  unmatchedCreditCount: 0,
  openReportCount: 0,
};
const SETUP: SetupChecklist = {
  hasPhones: true,
  hasHouses: true,
  hasOwners: true,
  hasBankAccount: true,
  hasBills: true,
  hasGuards: false,
  hasServices: false,
  hasFacilities: false,
  hasCameras: false,
  hasFaq: false,
};
const DISPATCH: DispatchSummary = {
  lateCount: 0,
  urgentCount: 0,
  todayCount: 0,
  doneTodayCount: 0,
  unassignedCount: 0,
  priorityItems: [],
  todayItems: [],
};

function mockHome(overrides: Partial<HomeResponse> = {}) {
  mockApi({
    'GET /home': { ...HOME, ...overrides },
    'GET /posts': createPage([]),
    'GET /bills/totals': {
      period: '2027-04',
      billedAmount: 400000,
      collectedAmount: 100000,
      overdueAmount: 0,
    },
  });
}

function renderManagerHome(overrides: Partial<HomeResponse>, dispatch = DISPATCH) {
  mockApi({ 'GET /home/dispatch': dispatch });
  mockHome({ house: null, bills: null, queues: QUEUES, setup: SETUP, ...overrides });
  return renderScreen(HomeScreen, { role: 'manager' });
}

test('a resident sees the amount due and the overdue bills', async () => {
  mockHome();
  await renderScreen(HomeScreen);

  expect(await screen.findByRole('button', { name: /To pay/ })).toHaveTextContent(
    /3 240,50 ₴1 bill overdue/,
  );
});

test('a payment that awaits confirmation is not shown as paid', async () => {
  mockHome({ bills: { dueAmount: 1000, dueCount: 1, overdueCount: 0, pendingCount: 1 } });
  await renderScreen(HomeScreen);

  expect(await screen.findByText('Confirming payment')).toBeVisible();
});

test('a screen reader announces a pending poll', async () => {
  mockHome({ pendingPollCount: 1 });
  await renderScreen(HomeScreen);

  expect(await screen.findByHintText('You haven’t voted yet')).toHaveAccessibleName('Polls');
});

test("the greeting follows the town's time", async () => {
  mockHome();
  await renderScreen(HomeScreen, { now: '2027-05-10T16:00:00Z' });

  expect(await screen.findByText('Evening, Olena')).toBeVisible();
});

test("a manager's queue opens with one tap", async () => {
  const { getPathname } = await renderManagerHome({ queues: { ...QUEUES, paymentReviewCount: 2 } });

  await pressButton(/Payments to review/);

  expect(getPathname()).toBe('/payment-reviews');
});

test('a new town shows the checklist instead of the queues', async () => {
  await renderManagerHome({ setup: { ...SETUP, hasOwners: false, hasBills: false } });

  expect(await screen.findByText('3 of 10 done')).toBeVisible();
  expect(screen.queryByText('Waiting for you')).toBeNull();
});

test('optional steps do not keep the checklist open', async () => {
  await renderManagerHome({});

  expect(await screen.findByText('Nothing is waiting')).toBeVisible();
  expect(screen.queryByText('Set up your town')).toBeNull();
});

test('one tap opens the request form', async () => {
  mockHome();
  const { getPathname } = await renderScreen(HomeScreen);

  await pressButton('Request');

  expect(getPathname()).toBe('/requests/new');
});

test("late work opens from the top of a manager's Home", async () => {
  const item = {
    id: 'request-1',
    isOrder: false,
    title: 'Burst pipe',
    houseNumber: null,
    assigneeName: null,
    at: '2027-05-09T07:00:00Z',
    isLate: true,
    isUrgent: true,
  };
  const { getPathname } = await renderManagerHome(
    {},
    { ...DISPATCH, lateCount: 1, priorityItems: [item] },
  );

  await pressButton(/Burst pipe/);

  expect(getPathname()).toBe('/requests/request-1');
});

test("a manager sees the month's collection", async () => {
  await renderManagerHome({});

  expect(await screen.findByRole('button', { name: /Collected · April 2027/ })).toHaveTextContent(
    /1 000,00 ₴25%/,
  );
});
