import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useSession';
import { scheduleRefresh } from '@/services/freshness';
import { useIsOffline } from '@/stores/useConnectionStore';

import { useIsPushRefused, useMarkNotificationRead } from './useNotifications';
import { useRegisterPushToken } from './usePushStatus';

const REGISTRATION_RETRY_DELAY_MS = 30_000;

/** Keeps this phone's push token registered to the session. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const isOffline = useIsOffline();
  const isRefused = useIsPushRefused();
  const { mutate: registerToken, error } = useRegisterPushToken();

  // `isRefused` is a dependency so that allowing notifications in Settings registers the token.
  useEffect(() => {
    if (!isOffline) {
      registerToken();
    }
  }, [isOffline, isRefused, registerToken]);

  useEffect(() => push.onTokenChange(() => registerToken()), [push, registerToken]);

  useEffect(() => {
    if (!error || isOffline) {
      return undefined;
    }
    const timer = setTimeout(() => registerToken(), REGISTRATION_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [error, isOffline, registerToken]);
}

/** Opens the record of a tapped push, and refreshes the screens when one arrives. */
export function usePushMessages(): void {
  const { push } = useServices();
  const userId = useUser().id;
  const { mutate: markRead } = useMarkNotificationRead();

  useEffect(
    () =>
      push.onReceive((message) => {
        if (message.userId !== userId) {
          return;
        }
        scheduleRefresh(message.isTapped ? 'direct' : 'town');
        if (message.isTapped) {
          markRead(message.notificationId);
          router.navigate(message.path);
        }
      }),
    [push, userId, markRead],
  );
}
