import { screen } from '@testing-library/react-native';

import type { ServicesOverviewResponse } from '@/http/generated/api.schemas';
import { pressButton, typeText } from '@/testing/interactions';
import { createErrorReply, createPage, listCalls, mockApi } from '@/testing/mockApi';
import { renderScreen, setOffline } from '@/testing/renderScreen';
import { ORDER, SERVICE } from '@/testing/serviceOrders';

import { CatalogueScreen } from './CatalogueScreen';
import { EditServiceScreen } from './EditServiceScreen';
import { NewOrderScreen } from './NewOrderScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';
import { ServicesScreen } from './ServicesScreen';

const OVERVIEW: ServicesOverviewResponse = {
  bills: { dueAmount: 1000, dueCount: 3, overdueCount: 0, pendingCount: 0 },
  requests: {
    openCount: 2,
    newCount: 1,
    longUnansweredCount: 1,
    lateCount: 0,
    unreadReplyCount: 0,
  },
  sharing: { itemCount: 6, availableCount: 4, requestedCount: 2, lateCount: 0 },
  orders: {
    openCount: 1,
    newCount: 1,
    lateCount: 0,
    proposalCount: 0,
    nextSlotStart: ORDER.slotStart,
  },
  paymentReviewCount: 1,
};

beforeEach(() => {
  mockApi({
    'GET /home/services': OVERVIEW,
    'GET /service-items': createPage([SERVICE]),
    'GET /service-items/service-1': SERVICE,
    'GET /service-orders': createPage([ORDER]),
    'GET /service-orders/order-1': ORDER,
    'PUT /service-orders/order-1/status': ORDER,
  });
});

describe('Services tab', () => {
  test.each([
    ['owner', ['3 unpaid', '2 open', '4 of 6 free now', 'Tomorrow, 10:00']],
    ['manager', ['1 payment to review', '1 unanswered', '2 to approve', '1 new']],
  ] as const)('shows the figures of the %s role', async (role, expectedNotes) => {
    await renderScreen(ServicesScreen, { role });

    for (const note of expectedNotes) {
      expect(await screen.findByText(note)).toBeVisible();
    }
  });

  test('opens a tile whose figures failed to load', async () => {
    mockApi({ 'GET /home/services': createErrorReply(503, 'unavailable', 'Try later.') });
    const { getPathname } = await renderScreen(ServicesScreen);

    await pressButton(/My orders/);

    expect(getPathname()).toBe('/orders');
  });
});

describe('catalogue', () => {
  test('shows a service without a price as on request', async () => {
    mockApi({ 'GET /service-items': createPage([{ ...SERVICE, price: null }]) });
    await renderScreen(CatalogueScreen);

    expect(await screen.findByText('On request')).toBeVisible();
  });

  test('orders categories alphabetically, not by code point', async () => {
    const items = ['Інше', 'Дім'].map((category) => ({ ...SERVICE, id: category, category }));
    mockApi({ 'GET /service-items': createPage(items) });
    await renderScreen(CatalogueScreen);

    const [firstHeading] = await screen.findAllByText(/Інше|Дім/);

    expect(firstHeading).toHaveTextContent('Дім');
  });

  test('saves an emptied price as null', async () => {
    await renderScreen(EditServiceScreen, { role: 'manager', params: { id: SERVICE.id } });
    await typeText('Price', '');

    await pressButton('Save');

    expect(listCalls('PATCH /service-items/service-1')[0]?.body).toMatchObject({ price: null });
  });
});

describe('order form', () => {
  test('submits tomorrow at 10:00 town time by default', async () => {
    await renderScreen(NewOrderScreen, { params: { id: SERVICE.id } });

    await pressButton('Place order');

    expect(listCalls('POST /service-orders')[0]?.body).toMatchObject({
      serviceId: SERVICE.id,
      slotStart: '2027-05-11T07:00:00.000Z',
    });
  });

  test('cannot be submitted offline', async () => {
    await renderScreen(NewOrderScreen, { params: { id: SERVICE.id } });
    await screen.findByText(SERVICE.name);

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
  });
});

describe('orders', () => {
  test('the manager queue shows the house of each order', async () => {
    await renderScreen(OrdersScreen, { role: 'manager' });

    expect(await screen.findByText('10:00 · House 12')).toBeVisible();
  });

  test('a completed order cannot be cancelled', async () => {
    mockApi({ 'GET /service-orders/order-1': { ...ORDER, status: 'done' } });
    await renderScreen(OrderScreen, { params: { id: ORDER.id } });
    await screen.findByText('Done');

    expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
  });

  test('a manager cancels with a reason', async () => {
    await renderScreen(OrderScreen, { role: 'manager', params: { id: ORDER.id } });

    await pressButton('Cancel');
    await typeText('Reason', 'Rain all day');
    await pressButton('Yes, cancel it');

    expect(listCalls('PUT /service-orders/order-1/status')[0]?.body).toEqual({
      status: 'cancelled',
      reason: 'Rain all day',
    });
  });
});
