import { Stack } from 'expo-router';

import { MembershipSwitcher } from '@/components/accounts/MembershipSwitcher';
import { TabOverlineContext } from '@/components/ui/screens/TabScreen';
import { useOpenPendingPath, useResetOnSwitch } from '@/hooks/accounts/useMembershipNavigation';
import { useHasSeveralMemberships } from '@/hooks/accounts/useMemberships';
import { useLanguageSync } from '@/hooks/accounts/useProfile';
import { usePushMessages, usePushRegistration } from '@/hooks/notifications/usePush';

import { BackgroundRefresh } from './BackgroundRefresh';
import { RoleGuard } from './RoleGuard';
import { UpdateGate } from './UpdateGate';
import { VisitorWatcher } from './VisitorWatcher';

function SignedInScreens() {
  useLanguageSync();
  usePushRegistration();
  usePushMessages();
  useOpenPendingPath();
  const hasSeveralMemberships = useHasSeveralMemberships();

  return (
    <TabOverlineContext value={hasSeveralMemberships && <MembershipSwitcher />}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <UpdateGate routeName={route.name}>
            <RoleGuard routeName={route.name}>{children}</RoleGuard>
          </UpdateGate>
        )}
      />
      <BackgroundRefresh />
      <VisitorWatcher />
    </TabOverlineContext>
  );
}

export function SignedInLayout() {
  const isSwitching = useResetOnSwitch();
  return isSwitching ? null : <SignedInScreens />;
}
