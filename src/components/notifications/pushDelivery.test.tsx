import * as Sentry from '@sentry/react-native';
import { act, screen } from '@testing-library/react-native';

import { usePushRegistration } from '@/hooks/notifications/usePush';
import { createFakeServices } from '@/testing/fakeServices';
import { pressButton } from '@/testing/interactions';
import { listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime, renderScreen } from '@/testing/renderScreen';

import { PushNotice } from './PushNotice';
import { SirenTestScreen } from './SirenTestScreen';
import { UnreachableGuardsNotice } from './UnreachableGuardsNotice';

function mockStatus(overrides: object = {}) {
  const status = { hasGateway: true, hasToken: true, unreachableGuardNames: [], ...overrides };
  mockApi({ 'GET /me/push-status': status, 'PATCH /me': {}, 'POST /me/test-alarm': null });
}

function PushRegistration() {
  usePushRegistration();
  return null;
}

async function renderFailedRegistration() {
  const services = createFakeServices();
  services.push.register.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  await renderScreen(PushRegistration, { services });
  await advanceTime(100);
}

beforeEach(() => mockStatus());

test('a failed registration is reported', async () => {
  await renderFailedRegistration();

  expect(Sentry.captureException).toHaveBeenCalledWith(new Error('SERVICE_NOT_AVAILABLE'));
});

test('a failed registration is retried', async () => {
  await renderFailedRegistration();

  await advanceTime(30_000);

  expect(listCalls('PATCH /me').map((call) => call.body.pushToken)).toEqual(['push-token']);
});

test('a rotated token is registered', async () => {
  const { services } = await renderScreen(PushRegistration);
  services.push.register.mockResolvedValue('rotated-token');

  await act(async () => services.push.onTokenChange.mock.calls[0][0]());

  expect(listCalls('PATCH /me').at(-1)?.body.pushToken).toBe('rotated-token');
});

test('a guard is told that the server has no gateway', async () => {
  mockStatus({ hasGateway: false });
  await renderScreen(PushNotice, { role: 'guard' });

  expect(await screen.findByText('Alarms can’t reach a locked phone')).toBeVisible();
});

test('a guard is told that notifications are refused', async () => {
  const services = createFakeServices();
  services.push.isPermissionRefused.mockResolvedValue(true);
  await renderScreen(PushNotice, { role: 'guard', services });

  expect(await screen.findByText('Notifications are off')).toBeVisible();
});

test('the notice of a missing token registers the phone', async () => {
  mockStatus({ hasToken: false });
  await renderScreen(PushNotice, { role: 'guard' });

  await pressButton(/This phone gets no notifications/);

  expect(listCalls('PATCH /me')).toHaveLength(1);
});

test('a manager sees the guards whom an alarm would not reach', async () => {
  mockStatus({ unreachableGuardNames: ['Petro', 'Taras'] });
  await renderScreen(UnreachableGuardsNotice, { role: 'manager' });

  expect(await screen.findByText('Alarms don’t reach: Petro, Taras')).toBeVisible();
});

test('a guard sends a test alarm', async () => {
  await renderScreen(SirenTestScreen, { role: 'guard' });

  await pressButton('Send a test alarm');

  expect(listCalls('POST /me/test-alarm')).toHaveLength(1);
});

test('the in-app siren plays until it is stopped', async () => {
  const { services } = await renderScreen(SirenTestScreen, { role: 'guard' });

  await pressButton('Play the siren');
  await pressButton('Stop the siren');

  expect(services.deviceControl.startSiren.mock.results[0]?.value).toHaveBeenCalled();
});
