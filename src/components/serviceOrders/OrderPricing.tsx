import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Receipt from 'lucide-react-native/icons/receipt';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/content/DetailRow';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { describePrice } from '@/domain/serviceOrders/prices';
import { isOrderOpen, useCompleteOrder } from '@/hooks/serviceOrders/useOrders';
import { useIsManager } from '@/hooks/useSession';
import type { ServiceOrderResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

import { ProposalSheet } from './ProposalSheet';

/** The money of an order, for its household and managers. */
export function OrderPricing({ order }: { order: ServiceOrderResponse }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const complete = useCompleteOrder(order.id);
  const [isProposing, setIsProposing] = useState(false);
  const { price, total, proposedTotal, billId } = order;
  const isOpen = isOrderOpen(order);

  function confirmSpotPayment(): void {
    showConfirmation({
      title: t('serviceOrders.payment.markPaid'),
      message: t('serviceOrders.payment.markPaidMessage'),
      confirmLabel: t('serviceOrders.payment.paidOnSpot'),
      requiresNetwork: true,
      onConfirm: () => complete.mutate({ isPaidOnSpot: true }),
    });
  }

  return (
    <>
      <RowGroup>
        {price !== null && (
          <DetailRow
            label={t('serviceOrders.price')}
            value={joinMeta(formatMoney(price), order.unit)}
          />
        )}
        {(total !== null || proposedTotal === null) && (
          <DetailRow label={t('serviceOrders.total')} value={describePrice(t, total)} />
        )}
        {isOpen && proposedTotal !== null && (
          <DetailRow label={t('serviceOrders.proposal.label')} value={formatMoney(proposedTotal)} />
        )}
        {isOpen && isManager && (
          <Row
            requiresNetwork
            icon={Tag}
            title={t('serviceOrders.proposal.action')}
            onPress={() => setIsProposing(true)}
          />
        )}
        {order.isPaidOnSpot && (
          <Row icon={Banknote} tone="success" title={t('serviceOrders.payment.paidOnSpot')} />
        )}
        {!!billId && (
          <Row
            icon={Receipt}
            title={t('serviceOrders.payment.charged')}
            onPress={() => router.push(`/bills/${billId}`)}
          />
        )}
        {!!billId && isManager && (
          <Row
            requiresNetwork
            icon={Banknote}
            title={t('serviceOrders.payment.markPaid')}
            onPress={confirmSpotPayment}
          />
        )}
      </RowGroup>
      {isProposing && <ProposalSheet order={order} onClose={() => setIsProposing(false)} />}
    </>
  );
}
