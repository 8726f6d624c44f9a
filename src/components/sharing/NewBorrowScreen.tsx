import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useSharedItem } from '@/hooks/sharing/useSharedItems';
import { useRouteId } from '@/hooks/useRouteId';

import { BorrowForm } from './BorrowForm';

export function NewBorrowScreen() {
  const { t } = useTranslation();
  const query = useSharedItem(useRouteId());
  const { day } = useLocalSearchParams<{ day?: string }>();
  return (
    <QueryScreen title={t('sharing.form.open')} query={query}>
      {(item) => <BorrowForm item={item} day={day} />}
    </QueryScreen>
  );
}
