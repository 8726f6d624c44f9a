import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flame from 'lucide-react-native/icons/flame';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/actions/MenuButton';
import { isRequestOpen } from '@/domain/serviceRequests/deadline';
import {
  useAssignRequest,
  useLinkRequest,
  useUpdateRequestPriority,
  useUpdateRequestStatus,
} from '@/hooks/serviceRequests/useRequestChanges';
import { useIsManager } from '@/hooks/useSession';
import type { RequestDetailResponse, RequestStatus } from '@/http/generated/api.schemas';
import { type MenuItem, showConfirmation } from '@/stores/useDialogStore';

import { STATUS_APPEARANCE } from './appearance';
import { AssigneeSheet } from './AssigneeSheet';
import { DeadlineSheet } from './DeadlineSheet';
import { LinkSheet } from './LinkSheet';

interface RequestMenuButtonProps {
  request: RequestDetailResponse;
  onOpenHistory: () => void;
}

export function RequestMenuButton({ request, onOpenHistory }: RequestMenuButtonProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const updateStatus = useUpdateRequestStatus(request.id);
  const updatePriority = useUpdateRequestPriority(request.id);
  const assign = useAssignRequest(request.id);
  const link = useLinkRequest(request.id);
  const [openSheet, setOpenSheet] = useState<'assignee' | 'deadline' | 'link'>();
  const closeSheet = () => setOpenSheet(undefined);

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

  function listDispatchItems(): MenuItem[] {
    if (request.parentId) {
      return [
        {
          label: t('serviceRequests.actions.unlink'),
          icon: Unlink,
          onPress: () => link.mutate(null),
        },
      ];
    }
    const otherPriority = request.priority === 'urgent' ? 'normal' : 'urgent';
    return [
      {
        label: t('serviceRequests.actions.assign'),
        icon: UserRound,
        onPress: () => setOpenSheet('assignee'),
      },
      {
        label: t(`serviceRequests.actions.${otherPriority}`),
        icon: Flame,
        onPress: () => updatePriority.mutate(otherPriority),
      },
      {
        label: t('serviceRequests.actions.moveDeadline'),
        icon: CalendarClock,
        onPress: () => setOpenSheet('deadline'),
      },
      { label: t('serviceRequests.actions.link'), icon: Link, onPress: () => setOpenSheet('link') },
    ];
  }

  return (
    <>
      <MenuButton
        title={t('serviceRequests.numberedTitle', { number: request.number })}
        isLoading={updateStatus.isPending || updatePriority.isPending || link.isPending}
        items={[
          { label: t('serviceRequests.details'), icon: Info, onPress: onOpenHistory },
          ...(isManager && isRequestOpen(request) ? listDispatchItems() : []),
          ...request.allowedStatuses.map(createStatusItem),
        ]}
      />
      {openSheet === 'assignee' && (
        <AssigneeSheet selectedId={request.assigneeId} assign={assign} onClose={closeSheet} />
      )}
      {openSheet === 'deadline' && <DeadlineSheet request={request} onClose={closeSheet} />}
      {openSheet === 'link' && <LinkSheet requestId={request.id} onClose={closeSheet} />}
    </>
  );
}
