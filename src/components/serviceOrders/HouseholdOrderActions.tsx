import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { useAcceptOrderTotal, useSetOrderStatus } from '@/hooks/serviceOrders/useOrders';
import type { ServiceOrderResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';
import { formatMoney } from '@/utils/money';

/** The footer of an open order, for its household. */
export function HouseholdOrderActions({ order }: { order: ServiceOrderResponse }) {
  const { t } = useTranslation();
  const setStatus = useSetOrderStatus(order.id);
  const accept = useAcceptOrderTotal(order.id);
  const { proposedTotal } = order;

  function confirmCancellation(): void {
    showConfirmation({
      title: t('serviceOrders.cancel.title'),
      message: t('serviceOrders.cancel.message'),
      confirmLabel: t('serviceOrders.cancel.confirm'),
      cancelLabel: t('serviceOrders.cancel.keep'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => setStatus.mutate('cancelled'),
    });
  }

  return (
    <>
      {proposedTotal !== null && (
        <Button
          requiresNetwork
          label={t('serviceOrders.proposal.accept', { amount: formatMoney(proposedTotal) })}
          isLoading={accept.isPending}
          onPress={() => accept.mutate(proposedTotal)}
        />
      )}
      <Button
        requiresNetwork
        variant="secondary"
        label={t('serviceOrders.cancel.action')}
        isLoading={setStatus.isPending}
        onPress={confirmCancellation}
      />
    </>
  );
}
