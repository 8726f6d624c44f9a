import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';
import { createErrorReply, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';
import { ORDER, SERVICE } from '@/testing/serviceOrders';

import { NewOrderScreen } from './NewOrderScreen';
import { OrderScreen } from './OrderScreen';

test('a price that changed while the form was open is asked about', async () => {
  mockApi({ 'GET /service-items/service-1': SERVICE });
  await renderScreen(NewOrderScreen, { params: { id: SERVICE.id } });
  await screen.findByText(SERVICE.name);
  mockApi({
    'GET /service-items/service-1': { ...SERVICE, price: 90_000 },
    'POST /service-orders': createErrorReply(409, 'price_changed', 'Changed'),
  });
  await pressButton('Place order');
  await screen.findByText(/It was 180,00 ₴.*Now it’s 900,00 ₴/);
  mockApi({ 'POST /service-orders': ORDER });

  await pressButton('Order at the new price');
  await advanceTime(100);

  expect(listCalls('POST /service-orders').map(({ body }) => body)).toMatchObject([
    { expectedPrice: 18_000 },
    { expectedPrice: 90_000 },
  ]);
});

test('the household accepts the total that it saw', async () => {
  mockApi({
    'GET /service-orders/order-1': { ...ORDER, total: null, proposedTotal: 90_000 },
    'PUT /service-orders/order-1/total': ORDER,
  });
  await renderScreen(OrderScreen, { params: { id: ORDER.id } });

  await pressButton(/Accept 900,00/);
  await advanceTime(100);

  expect(listCalls('PUT /service-orders/order-1/total')[0]?.body).toEqual({ total: 90_000 });
});

test("a technician's order has no price", async () => {
  mockApi({ 'GET /service-orders/order-1': { ...ORDER, price: null, total: null } });
  await renderScreen(OrderScreen, { role: 'technician', params: { id: ORDER.id } });

  expect(await screen.findByRole('button', { name: 'Mark as done' })).toBeVisible();
  expect(screen.queryByText(/Total|On request/)).toBeNull();
});
