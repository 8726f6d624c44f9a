import { Stack } from 'expo-router';

import { EntryRequestOverlay } from '@/components/entryRequests/EntryRequestOverlay';
import { SilentErrorBoundary } from '@/components/ui/states/SilentErrorBoundary';
import { useLanguageSync } from '@/hooks/accounts/useProfile';
import { usePushMessages, usePushRegistration } from '@/hooks/notifications/usePush';
import { useUser } from '@/hooks/useSession';

import { BackgroundRefresh } from './BackgroundRefresh';
import { RoleGuard } from './RoleGuard';
import { UpdateGate } from './UpdateGate';

export function SignedInLayout() {
  useLanguageSync();
  usePushRegistration();
  usePushMessages();
  const hasHouse = !!useUser().houseId;

  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <UpdateGate routeName={route.name}>
            <RoleGuard routeName={route.name}>{children}</RoleGuard>
          </UpdateGate>
        )}
      />
      <BackgroundRefresh />
      {hasHouse && (
        <SilentErrorBoundary>
          <EntryRequestOverlay />
        </SilentErrorBoundary>
      )}
    </>
  );
}
