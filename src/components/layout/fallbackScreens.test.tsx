import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import * as signedInLayout from '@/app/(app)/_layout';
import { Text } from '@/components/ui/content/Text';
import { Portal } from '@/components/ui/overlays/Portal';
import { useHome } from '@/hooks/home/useHome';
import { ServicesContext } from '@/hooks/useServices';
import { httpClient } from '@/http/client';
import { getProfile } from '@/http/generated/api';
import type { Role } from '@/http/generated/api.schemas';
import { queryClient } from '@/http/queryClient';
import { useSessionStore } from '@/stores/useSessionStore';
import { createFakeServices } from '@/testing/fakeServices';
import { pressButton } from '@/testing/interactions';
import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { advanceTime } from '@/testing/renderScreen';
import { registerCleanup } from '@/testing/resetApp';
import { createIncident } from '@/testing/securityEvents';
import { launchApp } from '@/testing/session';

import { RootLayout } from './RootLayout';

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));

function CrashingContent(): never {
  throw new Error('Render failed');
}

function CrashingDataScreen() {
  return useHome().data ? <CrashingContent /> : null;
}

async function renderApp(role: Role) {
  const services = createFakeServices();
  (await launchApp(services, role)).stopSession();
  useSessionStore.setState({ session: null });
  mockApi({ 'GET /security/open-incidents': { ...createPage([]), offlineHubs: null } });
  renderRouter({
    _layout: () => (
      <ServicesContext value={services}>
        <RootLayout />
      </ServicesContext>
    ),
    '(app)/_layout': signedInLayout,
    '(app)/(tabs)/_layout': () => <Text>Tabs</Text>,
    '(app)/(tabs)/index': () => null,
    '(app)/(stack)/profile': CrashingContent,
    '(app)/(stack)/notifications': CrashingDataScreen,
    '(app)/(stack)/devices': () => (
      <Portal>
        <CrashingContent />
      </Portal>
    ),
    '(app)/(stack)/incidents/[id]': () => <Text>Incident details</Text>,
    '(auth)/_layout': () => null,
    '(auth)/welcome': () => null,
  });
  await screen.findByText('Tabs');
  return services;
}

async function openScreen(path: string) {
  await act(async () => router.push(path));
  await advanceTime(100);
}

async function expectPanicToBeSent() {
  mockApi({ 'POST /security/panic': createIncident() });
  await pressButton('Panic');
  await pressButton('Send panic alert');
  expect(listCalls('POST /security/panic')).toHaveLength(1);
}

async function deliverPanic() {
  mockApi({
    'GET /security/open-incidents': { ...createPage([createIncident()]), offlineHubs: null },
  });
  await advanceTime(10_100);
}

describe('a crashed screen', () => {
  beforeEach(() => {
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    registerCleanup(() => consoleSpy.mockRestore());
  });

  test.each(['/profile', '/devices'])('at %s leaves the screen behind it working', async (path) => {
    await renderApp('owner');
    await openScreen(path);

    await pressButton('Back');

    expect(screen.getByText('Tabs')).toBeOnTheScreen();
  });

  test('drops its own cached data and no other', async () => {
    await renderApp('owner');
    queryClient.setQueryData(['home', 'summary'], {});
    queryClient.setQueryData(['polls'], []);

    await openScreen('/notifications');

    expect(queryClient.getQueryData(['home', 'summary'])).toBeUndefined();
    expect(queryClient.getQueryData(['polls'])).toEqual([]);
  });

  test('still offers Panic', async () => {
    await renderApp('owner');

    await openScreen('/profile');

    await expectPanicToBeSent();
  });

  test('does not stop the guard’s siren', async () => {
    const { deviceControl } = await renderApp('guard');
    await openScreen('/profile');

    await deliverPanic();

    expect(deviceControl.startSiren).toHaveBeenCalledTimes(1);
  });
});

describe('an app below the minimum version', () => {
  async function renderOutdatedApp(role: Role) {
    const services = await renderApp(role);
    const interceptorId = httpClient.interceptors.response.use((response) => {
      response.headers['app-update-required'] = 'true';
      return response;
    });
    const acceptVersion = () => httpClient.interceptors.response.eject(interceptorId);
    registerCleanup(acceptVersion);
    await act(() => getProfile());
    await screen.findByText('Time to update Sadyba');
    return { services, acceptVersion };
  }

  test('opens the store', async () => {
    const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderOutdatedApp('owner');

    await pressButton('Update');

    expect(openUrlSpy).toHaveBeenCalledWith(expect.stringMatching(/apps\.apple|play\.google/));
  });

  test('still sends a panic', async () => {
    await renderOutdatedApp('owner');

    await expectPanicToBeSent();
  });

  test('still sounds the guard’s siren', async () => {
    const { services } = await renderOutdatedApp('guard');

    await deliverPanic();

    expect(services.deviceControl.startSiren).toHaveBeenCalledTimes(1);
  });

  test('still opens an incident', async () => {
    await renderOutdatedApp('guard');

    await openScreen('/incidents/incident-1');

    expect(screen.getByText('Incident details')).toBeOnTheScreen();
  });

  test('returns to its screens when the operator lowers the minimum', async () => {
    const { acceptVersion } = await renderOutdatedApp('owner');

    acceptVersion();
    await act(() => getProfile());

    expect(screen.getByText('Tabs')).toBeOnTheScreen();
  });
});
