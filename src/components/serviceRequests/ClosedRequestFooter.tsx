import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Notice } from '@/components/ui/states/Notice';
import { useIsStaff } from '@/hooks/serviceRequests/useIsStaff';

export function ClosedRequestFooter() {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  return (
    <>
      <Notice icon={Lock} message={t('serviceRequests.chat.closed')} />
      {!isStaff && (
        <Button
          label={t('serviceRequests.create')}
          requiresNetwork
          onPress={() => router.push('/requests/new')}
        />
      )}
    </>
  );
}
