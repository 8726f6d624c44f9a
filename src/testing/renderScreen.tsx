import { act } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import { AppProviders } from '@/components/layout/AppProviders';
import { UserProvider } from '@/components/layout/UserProvider';
import { OverlayHost } from '@/components/ui/overlays/OverlayHost';
import { ServicesContext } from '@/hooks/useServices';
import type { Role } from '@/http/generated/api.schemas';
import { setServerReachable } from '@/stores/useConnectionStore';

import { createFakeServices, type FakeServices } from './fakeServices';
import { launchApp } from './session';

interface RenderOptions {
  /** Null renders signed out. */
  role?: Role | null;
  params?: Record<string, string>;
  services?: FakeServices;
  /** The ISO instant of the fake clock. */
  now?: string;
}

/** Renders `Screen` at `/screen`, on top of `/`, with the app's providers and fake timers. */
export async function renderScreen(
  Screen: ComponentType,
  {
    role = 'owner',
    params,
    services = createFakeServices(),
    now = '2027-05-10T09:00:00Z',
  }: RenderOptions = {},
) {
  const sessionManager = await launchApp(services, role);

  function Layout() {
    return (
      <ServicesContext value={services}>
        <AppProviders sessionManager={sessionManager}>
          <UserProvider>
            <OverlayHost>
              <Stack screenOptions={{ headerShown: false }} />
            </OverlayHost>
          </UserProvider>
        </AppProviders>
      </ServicesContext>
    );
  }

  const result = renderRouter({
    _layout: Layout,
    index: () => null,
    screen: () => <Screen />,
    '[...other]': () => null,
  });
  jest.setSystemTime(new Date(now));
  await act(async () => router.push({ pathname: '/screen', params }));
  return { services, sessionManager, getPathname: () => result.getPathname() };
}

export async function setOffline(isOffline: boolean) {
  await act(async () => setServerReachable(!isOffline));
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
