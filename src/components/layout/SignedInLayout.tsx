import { Stack } from 'expo-router';

import { useLanguageSync } from '@/hooks/accounts/useProfile';
import { usePushMessages, usePushRegistration } from '@/hooks/notifications/usePush';
import { useTown } from '@/hooks/towns/useTown';

export function SignedInLayout() {
  useLanguageSync();
  usePushRegistration();
  usePushMessages();
  // Caches the guard desk's phone before an emergency needs it.
  useTown();

  return <Stack screenOptions={{ headerShown: false }} />;
}
