import { Stack } from 'expo-router';

import { OverlayHost } from '@/components/ui/overlays/OverlayHost';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useSessionStore } from '@/stores/useSessionStore';

import { AppProviders } from './AppProviders';
import { EmergencyWatcher } from './EmergencyWatcher';
import { UserProvider } from './UserProvider';

export function RootLayout() {
  const sessionManager = useAppStartup();
  const isSignedIn = useSessionStore((state) => !!state.session);
  if (!sessionManager) {
    return null;
  }
  return (
    <AppProviders sessionManager={sessionManager}>
      <UserProvider>
        <OverlayHost>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
          {isSignedIn && <EmergencyWatcher />}
        </OverlayHost>
      </UserProvider>
    </AppProviders>
  );
}
