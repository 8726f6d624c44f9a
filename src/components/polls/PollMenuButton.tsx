import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/actions/MenuButton';
import { useDeletePoll, useUpdatePollStatus } from '@/hooks/polls/usePolls';
import type { PollResponse } from '@/http/generated/api.schemas';
import { type MenuItem, showConfirmation } from '@/stores/useDialogStore';

import { ClosingTimeSheet } from './ClosingTimeSheet';

export function PollMenuButton({ poll }: { poll: PollResponse }) {
  const { t } = useTranslation();
  const [isRescheduling, setIsRescheduling] = useState(false);
  const updateStatus = useUpdatePollStatus(poll.id);
  const deletePoll = useDeletePoll(poll.id);

  function confirmDeletion(): void {
    showConfirmation({
      title: t('polls.delete.title'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: deletePoll.mutate,
    });
  }

  function confirmClosing(): void {
    showConfirmation({
      title: t('polls.close.title'),
      message: t('polls.close.message'),
      confirmLabel: t('polls.close.confirm'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => updateStatus.mutate('closed'),
    });
  }

  const draftItems: MenuItem[] = [
    { label: t('common.edit'), icon: Pencil, onPress: () => router.push(`/polls/${poll.id}/edit`) },
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
  const openItems: MenuItem[] = [
    { label: t('polls.reschedule'), icon: Clock, onPress: () => setIsRescheduling(true) },
    { label: t('polls.close.label'), icon: Lock, isDestructive: true, onPress: confirmClosing },
  ];

  return (
    <>
      <MenuButton
        title={t('polls.title')}
        isLoading={updateStatus.isPending || deletePoll.isPending}
        items={poll.status === 'draft' ? draftItems : openItems}
      />
      {isRescheduling && <ClosingTimeSheet poll={poll} onClose={() => setIsRescheduling(false)} />}
    </>
  );
}
