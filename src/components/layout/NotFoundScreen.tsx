import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title="Sadyba">
      <EmptyState
        icon={Signpost}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.replace('/') }}
      />
    </StackScreen>
  );
}
