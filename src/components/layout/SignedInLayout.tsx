import { Stack } from 'expo-router';

import { EntryRequestOverlay } from '@/components/entryRequests/EntryRequestOverlay';
import { useLanguageSync } from '@/hooks/accounts/useProfile';
import { useFaqItems } from '@/hooks/faq/useFaq';
import { usePushMessages, usePushRegistration } from '@/hooks/notifications/usePush';
import { useActivePassSync } from '@/hooks/passes/usePasses';
import { useTown } from '@/hooks/towns/useTown';
import { useUser } from '@/hooks/useSession';

import { BillPreloader } from './BillPreloader';
import { RoleGuard } from './RoleGuard';

export function SignedInLayout() {
  useLanguageSync();
  usePushRegistration();
  usePushMessages();
  // Cached before the network is lost: the guard desk's phone, the FAQ and the active passes.
  useTown();
  useFaqItems();
  useActivePassSync();
  const hasHouse = !!useUser().houseId;

  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <RoleGuard routeName={route.name}>{children}</RoleGuard>
        )}
      />
      {hasHouse && <BillPreloader />}
      {hasHouse && <EntryRequestOverlay />}
    </>
  );
}
