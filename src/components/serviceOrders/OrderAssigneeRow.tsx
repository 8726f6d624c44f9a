import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AssigneeSheet } from '@/components/serviceRequests/AssigneeSheet';
import { Row } from '@/components/ui/lists/Row';
import { isOrderOpen, useAssignOrder } from '@/hooks/serviceOrders/useOrders';
import { useIsManager } from '@/hooks/useSession';
import type { ServiceOrderResponse } from '@/http/generated/api.schemas';

export function OrderAssigneeRow({ order }: { order: ServiceOrderResponse }) {
  const { t } = useTranslation();
  const canAssign = useIsManager() && isOrderOpen(order);
  const assign = useAssignOrder(order.id);
  const [isAssigning, setIsAssigning] = useState(false);
  return (
    <>
      <Row
        icon={UserRound}
        title={order.assigneeName ?? t('serviceRequests.unassigned')}
        meta={t('serviceRequests.assignee')}
        onPress={canAssign ? () => setIsAssigning(true) : undefined}
      />
      {isAssigning && (
        <AssigneeSheet
          selectedId={order.assigneeId}
          assign={assign}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}
