import { useEffect } from 'react';

import { useOpenInMembership } from '@/hooks/accounts/useMembershipNavigation';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useServices } from '@/hooks/useServices';
import { getMembershipOptions } from '@/http/client';
import { markNotificationRead } from '@/http/generated/api';
import { scheduleRefresh } from '@/services/freshness';
import type { PushMessage } from '@/services/types';
import { useIsOffline } from '@/stores/useConnectionStore';
import { isOwnMembership } from '@/stores/useSessionStore';

import { useIsPushRefused } from './useNotifications';
import { useRegisterPushToken } from './usePushStatus';

const REGISTRATION_RETRY_DELAY_MS = 30_000;

/** Keeps this phone's push token registered to the session. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const isOffline = useIsOffline();
  const isRefused = useIsPushRefused();
  const { mutate: registerToken, error } = useRegisterPushToken();

  // `isRefused` is a dependency so that allowing notifications in Settings registers the token.
  // A failure is retried below, so a reconnection repeats nothing.
  useEffect(() => registerToken(), [isRefused, registerToken]);

  useEffect(() => push.onTokenChange(() => registerToken()), [push, registerToken]);

  useEffect(() => {
    if (!error || isOffline) {
      return undefined;
    }
    const timer = setTimeout(() => registerToken(), REGISTRATION_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [error, isOffline, registerToken]);
}

/** Opens the record of a tapped push in its membership, and refreshes the screens when one arrives. */
export function usePushMessages(): void {
  const { push } = useServices();
  const openInMembership = useOpenInMembership();
  const { mutate: markRead } = useApiMutation({
    mutationFn: ({ notificationId, userId }: PushMessage) =>
      markNotificationRead(notificationId, getMembershipOptions(userId)),
    invalidates: ['notifications', 'home'],
    isSilent: true,
  });

  useEffect(
    () =>
      push.onReceive((message) => {
        if (isOwnMembership(message.userId)) {
          scheduleRefresh('town');
        }
        // The membership may have been added on another phone, so a tap is tried in any case.
        if (message.isTapped) {
          markRead(message);
          openInMembership(message.userId, message.path);
        }
      }),
    [push, openInMembership, markRead],
  );
}
