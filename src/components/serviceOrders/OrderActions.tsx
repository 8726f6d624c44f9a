import Banknote from 'lucide-react-native/icons/banknote';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { useCompleteOrder, useSetOrderStatus } from '@/hooks/serviceOrders/useOrders';
import { useIsManager } from '@/hooks/useSession';
import type { ServiceOrderResponse } from '@/http/generated/api.schemas';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';
import { formatMoney } from '@/utils/money';

import { CancelOrderSheet } from './CancelOrderSheet';

/** The footer of an open order, for a manager or its technician. */
export function OrderActions({ order }: { order: ServiceOrderResponse }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const setStatus = useSetOrderStatus(order.id);
  const complete = useCompleteOrder(order.id);
  const [isCancelling, setIsCancelling] = useState(false);
  const needsConfirmation = isManager && order.status === 'new';

  function confirmCompletion(): void {
    if (order.total) {
      showMenu(t('serviceOrders.complete.paymentTitle', { amount: formatMoney(order.total) }), [
        {
          label: t('serviceOrders.complete.charge'),
          icon: Receipt,
          requiresNetwork: true,
          onPress: () => complete.mutate({ isPaidOnSpot: false }),
        },
        {
          label: t('serviceOrders.payment.paidOnSpot'),
          icon: Banknote,
          requiresNetwork: true,
          onPress: () => complete.mutate({ isPaidOnSpot: true }),
        },
      ]);
      return;
    }
    showConfirmation({
      title: t('serviceOrders.complete.title'),
      message: t(`serviceOrders.complete.${isManager ? 'freeMessage' : 'message'}`),
      confirmLabel: t('serviceOrders.complete.confirm'),
      requiresNetwork: true,
      onConfirm: () => complete.mutate({ isPaidOnSpot: false }),
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {isManager && (
        <Button
          requiresNetwork
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => setIsCancelling(true)}
          className="grow"
        />
      )}
      <Button
        requiresNetwork
        label={t(needsConfirmation ? 'serviceOrders.confirm' : 'serviceOrders.complete.action')}
        isLoading={setStatus.isPending || complete.isPending}
        onPress={needsConfirmation ? () => setStatus.mutate('confirmed') : confirmCompletion}
        className="grow-[3]"
      />
      {isCancelling && (
        <CancelOrderSheet orderId={order.id} onClose={() => setIsCancelling(false)} />
      )}
    </View>
  );
}
