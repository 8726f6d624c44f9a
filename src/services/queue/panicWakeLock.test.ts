import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/fakeServices';
import { mockApi, NETWORK_FAILURE } from '@/testing/mockApi';
import { launchApp } from '@/testing/session';

async function queuePanicOffline() {
  const services = createFakeServices();
  let wakeLockCount = 0;
  services.deviceControl.keepScreenAwake.mockImplementation(() => {
    wakeLockCount += 1;
    return jest.fn(() => (wakeLockCount -= 1));
  });
  const manager = await launchApp(services, 'owner');
  mockApi({ 'POST /security/panic': NETWORK_FAILURE });
  await manager.queue?.enqueueItem('panic', { pressedAt: '2027-05-10T09:00:00Z' });
  return { services, manager, getWakeLockCount: () => wakeLockCount };
}

test('the screen stays on while a panic is unsent', async () => {
  const { getWakeLockCount } = await queuePanicOffline();

  expect(getWakeLockCount()).toBe(1);
});

test('the screen may lock once the panic is sent', async () => {
  const { getWakeLockCount } = await queuePanicOffline();

  mockApi({ 'POST /security/panic': { id: 'incident-1', resolved: false } });

  await waitFor(() => expect(getWakeLockCount()).toBe(0));
});

test('the screen may lock after signing out', async () => {
  const { manager, getWakeLockCount } = await queuePanicOffline();

  await manager.endSession();

  expect(getWakeLockCount()).toBe(0);
});

test('a panic from before a restart keeps the screen on', async () => {
  const { services, manager, getWakeLockCount } = await queuePanicOffline();
  manager.stopSession();

  await launchApp(services);

  expect(getWakeLockCount()).toBe(1);
});
