import { router } from 'expo-router';
import { useEffect } from 'react';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useSession';
import { updateProfile } from '@/http/generated/api';
import { scheduleRefresh } from '@/services/freshness';
import { useIsOffline } from '@/stores/useConnectionStore';

import { useIsPushRefused, useMarkNotificationRead } from './useNotifications';

/** Keeps this phone's push token registered to the session. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const isOffline = useIsOffline();
  const isRefused = useIsPushRefused();
  const { mutate: registerToken } = useApiMutation({
    mutationFn: async () =>
      updateProfile({ pushToken: await push.register(), pushPlatform: push.platform }),
    invalidates: ['notificationSettings'],
    isSilent: true,
  });

  // `isRefused` is a dependency so that allowing notifications in Settings registers the token.
  useEffect(() => {
    if (!isOffline) {
      registerToken();
    }
  }, [isOffline, isRefused, registerToken]);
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
