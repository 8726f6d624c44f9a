import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useSignInStore } from '@/stores/useSignInStore';

/** Handles `sadyba://join?code=…`: keeps the invite code for the last sign-in step. */
export function InviteLinkScreen() {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  useEffect(() => {
    useSignInStore.setState({ inviteCode: String(code) });
    router.replace('/sign-in');
  }, [code]);
  return null;
}
