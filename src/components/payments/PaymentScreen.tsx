import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuditTrail } from '@/components/audit/AuditTrail';
import { AmountDetailSkeleton } from '@/components/bills/AmountDetailSkeleton';
import { Button } from '@/components/ui/actions/Button';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { canUndoPayment } from '@/domain/bills/billRules';
import { usePayment } from '@/hooks/payments/usePayments';
import { useRouteId } from '@/hooks/useRouteId';
import { useServices } from '@/hooks/useServices';
import { useIsOffice } from '@/hooks/useSession';
import { showErrorToast } from '@/services/i18n';

import { PaymentReceipt } from './PaymentReceipt';
import { UndoPaymentButton } from './UndoPaymentButton';

export function PaymentScreen() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const isOffice = useIsOffice();
  const query = usePayment(useRouteId());
  const receiptRef = useRef<View>(null);

  function shareReceipt(): void {
    sharing.shareViewAsImage(receiptRef).catch(showErrorToast);
  }

  return (
    <QueryScreen
      title={t('payments.payment.title')}
      query={query}
      skeleton={<AmountDetailSkeleton />}
    >
      {(payment) => (
        <StackScreen
          title={t('payments.payment.title')}
          footer={
            payment.status === 'succeeded' && (
              <Button label={t('payments.payment.share')} icon={Share} onPress={shareReceipt} />
            )
          }
        >
          <ScrollContent onRefresh={query.refetch}>
            <View ref={receiptRef} collapsable={false} className="bg-background">
              <PaymentReceipt payment={payment} />
            </View>
            {isOffice && canUndoPayment(payment) && <UndoPaymentButton payment={payment} />}
            <AuditTrail recordId={payment.id} />
          </ScrollContent>
        </StackScreen>
      )}
    </QueryScreen>
  );
}
