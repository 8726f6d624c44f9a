import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useSession';
import { ApiError } from '@/http/errors';
import { getPushStatus, sendTestAlarm, updateProfile } from '@/http/generated/api';
import { invalidateResources } from '@/http/queryClient';
import { reportError } from '@/services/crashReports';
import { i18n } from '@/services/i18n';

import { useIsPushRefused } from './useNotifications';

const REGISTRATION_KEY = ['pushRegistration'];
/** A guard's app stays open for days, and the server can delete a dead token meanwhile. */
const GUARD_REFETCH_INTERVAL_MS = 5 * 60_000;

export type PushProblem = 'noGateway' | 'refused' | 'noToken';

export function usePushStatus() {
  const isGuard = useUser().role === 'guard';
  return useQuery({
    queryKey: ['notificationSettings', 'pushStatus'],
    queryFn: () => getPushStatus(),
    refetchInterval: isGuard && GUARD_REFETCH_INTERVAL_MS,
  });
}

export function useRegisterPushToken() {
  const { push } = useServices();
  return useMutation({
    mutationKey: REGISTRATION_KEY,
    mutationFn: async () =>
      updateProfile({ pushToken: await push.register(), pushPlatform: push.platform }),
    onError: (error) => {
      if (!(error instanceof ApiError)) {
        reportError(error);
      }
    },
    // Awaited, so that the status from before the registration never shows as a problem.
    onSettled: () => invalidateResources(['notificationSettings']),
  });
}

/** Returns why a push cannot reach this phone, or null. Only staff can mend a missing gateway. */
export function usePushProblem(): PushProblem | null {
  const { role } = useUser();
  const status = usePushStatus().data;
  const isRefused = useIsPushRefused();
  const isRegistering = useIsMutating({ mutationKey: REGISTRATION_KEY }) > 0;
  if (status?.hasGateway === false && (role === 'guard' || role === 'manager')) {
    return 'noGateway';
  }
  if (isRefused) {
    return 'refused';
  }
  return status?.hasToken === false && !isRegistering ? 'noToken' : null;
}

export function useSendTestAlarm() {
  return useApiMutation({
    mutationFn: () => sendTestAlarm(),
    invalidates: ['notificationSettings', 'notifications'],
    successMessage: i18n.t('notifications.sirenTest.sent'),
  });
}
