import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useSharedItem } from '@/hooks/sharing/useSharedItems';
import { useRouteId } from '@/hooks/useRouteId';

import { ItemDetail } from './ItemDetail';

export function ItemScreen() {
  const { t } = useTranslation();
  const query = useSharedItem(useRouteId());
  return (
    <QueryScreen title={t('sharing.title')} query={query}>
      {(item) => <ItemDetail item={item} />}
    </QueryScreen>
  );
}
