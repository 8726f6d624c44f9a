import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { useUpdatePollStatus } from '@/hooks/polls/usePolls';
import { showConfirmation } from '@/stores/useDialogStore';

export function OpenPollButton({ pollId }: { pollId: string }) {
  const { t } = useTranslation();
  const updateStatus = useUpdatePollStatus(pollId);

  function confirmOpening(): void {
    showConfirmation({
      title: t('polls.open.title'),
      message: t('polls.open.message'),
      confirmLabel: t('polls.open.confirm'),
      requiresNetwork: true,
      onConfirm: () => updateStatus.mutate('open'),
    });
  }

  return (
    <Button
      label={t('polls.open.label')}
      requiresNetwork
      isLoading={updateStatus.isPending}
      onPress={confirmOpening}
    />
  );
}
