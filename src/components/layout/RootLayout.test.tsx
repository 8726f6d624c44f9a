import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import * as signedInLayout from '@/app/(app)/_layout';
import { ServicesContext } from '@/hooks/useServices';
import { useSessionStore } from '@/stores/useSessionStore';
import { createFakeServices } from '@/testing/fakeServices';
import { launchApp } from '@/testing/session';

import { RootLayout } from './RootLayout';

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));

/** Starts the app from a stored session, as a tap on a notification for `path` does. */
async function launchFromNotification(path: string) {
  const services = createFakeServices();
  (await launchApp(services, 'owner')).stopSession();
  const userId = useSessionStore.getState().session?.userId;
  useSessionStore.setState({ session: null });
  services.push.onReceive.mockImplementationOnce((handler) => {
    handler({ title: 'Visitor', notificationId: 'n1', userId, path, isTapped: true });
    return jest.fn();
  });

  const app = renderRouter({
    _layout: () => (
      <ServicesContext value={services}>
        <RootLayout />
      </ServicesContext>
    ),
    '(app)/_layout': signedInLayout,
    '(app)/(tabs)/_layout': () => null,
    '(app)/(tabs)/index': () => null,
    '(app)/(stack)/entry-requests/[id]': () => null,
    '(auth)/_layout': () => null,
    '(auth)/welcome': () => null,
  });
  await waitFor(() => expect(app.getPathname()).toBe(path));
  return app;
}

test('a notification tapped on a cold start opens its record above Home', async () => {
  const app = await launchFromNotification('/entry-requests/e1');

  await act(async () => router.back());

  expect(app.getPathname()).toBe('/');
});
