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
/** The staff's apps stay open for days, and a guard's token can come or go meanwhile. */
const STAFF_REFETCH_INTERVAL_MS = 5 * 60_000;

export type PushProblem = 'noGateway' | 'refused' | 'noToken';

function useIsSecurityStaff(): boolean {
  return ['guard', 'manager'].includes(useUser().role);
}

export function usePushStatus() {
  const isStaff = useIsSecurityStaff();
  return useQuery({
    queryKey: ['notificationSettings', 'pushStatus'],
    queryFn: () => getPushStatus(),
    refetchInterval: isStaff && STAFF_REFETCH_INTERVAL_MS,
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
  const isStaff = useIsSecurityStaff();
  const status = usePushStatus().data;
  const isRefused = useIsPushRefused();
  const isRegistering = useIsMutating({ mutationKey: REGISTRATION_KEY }) > 0;
  if (status?.hasGateway === false && isStaff) {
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
