import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useFaqEntries } from '@/hooks/faq/useFaq';

import { FaqOrderForm } from './FaqOrderForm';
import { FaqSkeleton } from './FaqSkeleton';

export function FaqOrderScreen() {
  const { t } = useTranslation();
  const query = useFaqEntries();
  return (
    <QueryScreen title={t('faq.order.title')} query={query} skeleton={<FaqSkeleton />}>
      {(entries) => <FaqOrderForm entries={entries} />}
    </QueryScreen>
  );
}
