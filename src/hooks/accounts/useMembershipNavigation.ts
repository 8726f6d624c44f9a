import { router, useIsFocused, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { confirmClosingScreens } from '@/hooks/useDiscardConfirmation';
import { useSessionManager } from '@/hooks/useSession';
import { showErrorToast } from '@/services/i18n';
import { isSelectedMembership, useSessionStore } from '@/stores/useSessionStore';

/** Returns a function that opens `path` in a membership, switching to it first if necessary. */
export function useOpenInMembership(): (membershipId: string, path: string) => void {
  const sessionManager = useSessionManager();
  return useCallback(
    (membershipId, path) => {
      if (isSelectedMembership(membershipId)) {
        router.navigate(path);
      } else {
        confirmClosingScreens(
          () => void sessionManager.selectMembership(membershipId, path).catch(showErrorToast),
        );
      }
    },
    [sessionManager],
  );
}

/**
 * For the signed-in layout. After a switch it returns true and replaces the layout's route, so that
 * the new membership starts on its first tab, with no screen or state of the previous one.
 */
export function useResetOnSwitch(): boolean {
  const navigation = useNavigation();
  const membershipId = useSessionStore((state) => state.session?.userId);
  const [mountedMembershipId] = useState(membershipId);
  const isSwitching = !!membershipId && membershipId !== mountedMembershipId;
  useEffect(() => {
    if (isSwitching) {
      navigation.dispatch({ type: 'RESET', payload: { index: 0, routes: [{ name: '(app)' }] } });
    }
  }, [isSwitching, navigation]);
  return isSwitching;
}

export function useOpenPendingPath(): void {
  const pendingPath = useSessionStore((state) => state.pendingPath);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (pendingPath && isFocused) {
      useSessionStore.setState({ pendingPath: null });
      router.navigate(pendingPath);
    }
  }, [pendingPath, isFocused]);
}
