import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ReorderScreen } from '@/components/ui/screens/ReorderScreen';
import { useFaqEntries } from '@/hooks/faq/useFaq';
import { updateFaqOrder } from '@/http/generated/api';

import { FaqSkeleton } from './FaqSkeleton';

export function FaqOrderScreen() {
  const { t } = useTranslation();
  const query = useFaqEntries();
  return (
    <QueryScreen title={t('faq.order.title')} query={query} skeleton={<FaqSkeleton />}>
      {(entries) => (
        <ReorderScreen
          title={t('faq.order.title')}
          entries={entries.map(({ id, question }) => ({ id, label: question }))}
          resource="faq"
          saveOrder={updateFaqOrder}
        />
      )}
    </QueryScreen>
  );
}
