import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { AmountDetailSkeleton } from '@/components/bills/AmountDetailSkeleton';
import { Button } from '@/components/ui/actions/Button';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useShareExport } from '@/hooks/files/useShareExport';
import { useInvoice } from '@/hooks/invoices/useInvoice';
import { useAccountRef } from '@/hooks/ledger/useAccount';

import { InvoiceDetail } from './InvoiceDetail';

export function InvoiceScreen() {
  const { t } = useTranslation();
  const { period } = useLocalSearchParams<{ period: string }>();
  const account = useAccountRef();
  const query = useInvoice(account, period);
  const sharing = useShareExport();
  const title = t('invoices.title');

  function shareInvoice(): void {
    sharing.mutate({
      path: `/houses/${account.houseId}/invoice/pdf`,
      params: { period, householdId: account.householdId },
      name: `${title} ${period}`,
      format: 'pdf',
    });
  }

  return (
    <QueryScreen title={title} query={query} skeleton={<AmountDetailSkeleton />}>
      {(invoice) => (
        <StackScreen
          title={title}
          footer={
            <Button
              label={t('invoices.share')}
              icon={Share}
              onPress={shareInvoice}
              isLoading={sharing.isPending}
              requiresNetwork
            />
          }
        >
          <ScrollContent onRefresh={query.refetch}>
            <InvoiceDetail invoice={invoice} />
          </ScrollContent>
        </StackScreen>
      )}
    </QueryScreen>
  );
}
