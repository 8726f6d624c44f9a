import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { useSetOrderStatus } from '@/hooks/serviceOrders/useOrders';
import { useIsManager } from '@/hooks/useSession';
import type { ServiceOrderResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

import { CancelOrderSheet } from './CancelOrderSheet';

/** The footer of an open order. */
export function OrderActions({ order }: { order: ServiceOrderResponse }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const setStatus = useSetOrderStatus(order.id);
  const [isCancelling, setIsCancelling] = useState(false);
  const isNew = order.status === 'new';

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

  function confirmCompletion(): void {
    showConfirmation({
      title: t('serviceOrders.complete.title'),
      message: t('serviceOrders.complete.message'),
      confirmLabel: t('serviceOrders.complete.confirm'),
      requiresNetwork: true,
      onConfirm: () => setStatus.mutate('done'),
    });
  }

  if (!isManager) {
    return (
      <Button
        requiresNetwork
        variant="secondary"
        label={t('serviceOrders.cancel.action')}
        isLoading={setStatus.isPending}
        onPress={confirmCancellation}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        requiresNetwork
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => setIsCancelling(true)}
        className="grow"
      />
      <Button
        requiresNetwork
        label={t(isNew ? 'serviceOrders.confirm' : 'serviceOrders.complete.action')}
        isLoading={setStatus.isPending}
        onPress={isNew ? () => setStatus.mutate('confirmed') : confirmCompletion}
        className="grow-[3]"
      />
      {isCancelling && (
        <CancelOrderSheet orderId={order.id} onClose={() => setIsCancelling(false)} />
      )}
    </View>
  );
}
