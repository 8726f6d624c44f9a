import { Stack } from 'expo-router';

import { EntryRequestOverlay } from '@/components/entryRequests/EntryRequestOverlay';
import { useLanguageSync } from '@/hooks/accounts/useProfile';
import { usePushMessages, usePushRegistration } from '@/hooks/notifications/usePush';
import { useUser } from '@/hooks/useSession';

import { BackgroundRefresh } from './BackgroundRefresh';
import { RoleGuard } from './RoleGuard';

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
          <RoleGuard routeName={route.name}>{children}</RoleGuard>
        )}
      />
      <BackgroundRefresh />
      {hasHouse && <EntryRequestOverlay />}
    </>
  );
}
