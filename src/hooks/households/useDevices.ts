import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listSessions, signOutOtherSessions, signOutSession } from '@/http/generated/api';

export function useDevices() {
  return usePagedQuery({
    queryKey: ['devices', 'list'],
    fetchPage: (page) => listSessions(page),
  });
}

export function useSignOutDevice(sessionId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => signOutSession(sessionId),
    invalidates: ['devices'],
    successMessage: t('households.devices.signedOut'),
  });
}

export function useSignOutOtherDevices() {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => signOutOtherSessions(),
    invalidates: ['devices'],
    successMessage: t('households.devices.othersSignedOut'),
  });
}
