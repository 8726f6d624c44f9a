import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { useUndoPayment } from '@/hooks/payments/usePayments';
import type { PaymentResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';
import { formatMoney } from '@/utils/money';

export function UndoPaymentButton({ payment }: { payment: PaymentResponse }) {
  const { t } = useTranslation();
  const undoMutation = useUndoPayment(payment.id);

  function confirmUndo(): void {
    showConfirmation({
      title: t('payments.undo.title'),
      message: t('payments.undo.message', { amount: formatMoney(payment.amount) }),
      confirmLabel: t('payments.undo.action'),
      cancelLabel: t('payments.undo.cancel'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => undoMutation.mutate(),
    });
  }

  return (
    <Button
      label={t('payments.undo.action')}
      icon={Undo2}
      variant="outline"
      onPress={confirmUndo}
      isLoading={undoMutation.isPending}
      requiresNetwork
    />
  );
}
