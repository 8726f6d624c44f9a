import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useFaqItem } from '@/hooks/faq/useFaq';
import { useRouteId } from '@/hooks/useRouteId';

import { FaqFormScreen } from './FaqFormScreen';

export function EditFaqItemScreen() {
  const { t } = useTranslation();
  const query = useFaqItem(useRouteId());
  return (
    <QueryScreen title={t('faq.edit')} query={query}>
      {(item) => <FaqFormScreen item={item} />}
    </QueryScreen>
  );
}
