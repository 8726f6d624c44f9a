import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useSharedItem } from '@/hooks/sharing/useSharedItems';
import { useRouteId } from '@/hooks/useRouteId';

import { ItemFormScreen } from './ItemFormScreen';

export function EditItemScreen() {
  const { t } = useTranslation();
  const query = useSharedItem(useRouteId());
  return (
    <QueryScreen title={t('sharing.item.edit')} query={query}>
      {(item) => <ItemFormScreen item={item} />}
    </QueryScreen>
  );
}
