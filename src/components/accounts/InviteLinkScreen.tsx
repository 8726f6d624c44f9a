import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { goBack } from '@/services/navigation';
import { useSessionStore } from '@/stores/useSessionStore';
import { useSignInStore } from '@/stores/useSignInStore';
import { buildJoinPath } from '@/utils/inviteCodes';

/**
 * Handles `/join/CODE` and `sadyba://join?code=CODE`. Signed out, it keeps the code until the
 * sign-in is over.
 */
export function InviteLinkScreen() {
  const inviteCode = String(useLocalSearchParams<{ code?: string }>().code ?? '');
  useEffect(() => {
    if (useSessionStore.getState().session) {
      useSessionStore.setState({ pendingPath: buildJoinPath(inviteCode) });
      goBack();
    } else {
      useSignInStore.setState({ inviteCode });
      router.dismissTo('/sign-in', { withAnchor: true });
    }
  }, [inviteCode]);
  return null;
}
