import Info from 'lucide-react-native/icons/info';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/actions/MenuButton';
import { useUpdateRequestStatus } from '@/hooks/serviceRequests/useRequests';
import { useIsManager } from '@/hooks/useSession';
import type { RequestDetailResponse, RequestStatus } from '@/http/generated/api.schemas';
import { type MenuItem, showConfirmation } from '@/stores/useDialogStore';

import { STATUS_APPEARANCE } from './appearance';
import { AssigneeSheet } from './AssigneeSheet';

interface RequestMenuButtonProps {
  request: RequestDetailResponse;
  onOpenHistory: () => void;
}

export function RequestMenuButton({ request, onOpenHistory }: RequestMenuButtonProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const updateStatus = useUpdateRequestStatus(request.id);
  const [isAssigning, setIsAssigning] = useState(false);

  function confirmClosing(): void {
    showConfirmation({
      title: t('serviceRequests.close.title'),
      message: t('serviceRequests.close.message'),
      confirmLabel: t('serviceRequests.actions.closed'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => updateStatus.mutate('closed'),
    });
  }

  function createStatusItem(status: RequestStatus): MenuItem {
    const isReopening = request.status === 'resolved' && status === 'in_progress';
    return {
      label: t(`serviceRequests.actions.${isReopening ? 'reopen' : status}`),
      icon: STATUS_APPEARANCE[status].icon,
      isDestructive: status === 'closed',
      onPress: status === 'closed' ? confirmClosing : () => updateStatus.mutate(status),
    };
  }

  return (
    <>
      <MenuButton
        title={t('serviceRequests.numberedTitle', { number: request.number })}
        isLoading={updateStatus.isPending}
        items={[
          { label: t('serviceRequests.details'), icon: Info, onPress: onOpenHistory },
          isManager &&
            request.status !== 'closed' && {
              label: t('serviceRequests.actions.assign'),
              icon: UserRound,
              onPress: () => setIsAssigning(true),
            },
          ...request.allowedStatuses.map(createStatusItem),
        ]}
      />
      {isAssigning && <AssigneeSheet request={request} onClose={() => setIsAssigning(false)} />}
    </>
  );
}
