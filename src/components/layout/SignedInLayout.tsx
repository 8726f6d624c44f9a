import { Stack } from 'expo-router';

import { EntryRequestOverlay } from '@/components/entryRequests/EntryRequestOverlay';
import { useLanguageSync } from '@/hooks/accounts/useProfile';
import { usePushMessages, usePushRegistration } from '@/hooks/notifications/usePush';
import { useActivePassSync } from '@/hooks/passes/usePasses';
import { useTown } from '@/hooks/towns/useTown';
import { useUser } from '@/hooks/useSession';

export function SignedInLayout() {
  useLanguageSync();
  usePushRegistration();
  usePushMessages();
  // Caches the guard desk's phone before an emergency needs it.
  useTown();
  useActivePassSync();
  const hasHouse = !!useUser().houseId;

  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {hasHouse && <EntryRequestOverlay />}
    </>
  );
}
