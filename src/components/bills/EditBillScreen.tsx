import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useBill } from '@/hooks/bills/useBills';
import { useRouteId } from '@/hooks/useRouteId';

import { BillFormScreen } from './BillFormScreen';

export function EditBillScreen() {
  const { t } = useTranslation();
  const query = useBill(useRouteId());
  return (
    <QueryScreen title={t('bills.form.editTitle')} query={query}>
      {(bill) => <BillFormScreen bill={bill} />}
    </QueryScreen>
  );
}
