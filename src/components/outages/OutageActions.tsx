import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import type { ActiveOutageStatus } from '@/domain/outages/outageStatus';
import { useEndOutage } from '@/hooks/outages/useOutages';
import { showConfirmation } from '@/stores/useDialogStore';

interface OutageActionsProps {
  outageId: string;
  status: ActiveOutageStatus;
}

export function OutageActions({ outageId, status }: OutageActionsProps) {
  const { t } = useTranslation();
  const endOutage = useEndOutage(outageId);

  function confirmEnd(): void {
    showConfirmation({
      title: t(`outages.end.${status}.title`),
      message: t('outages.notifyNotice'),
      confirmLabel: t(`outages.end.${status}.confirm`),
      cancelLabel: t('outages.end.keep'),
      isDestructive: status === 'planned',
      requiresNetwork: true,
      onConfirm: endOutage.mutate,
    });
  }

  return (
    <>
      <Button
        label={t('outages.update')}
        icon={Pencil}
        variant="outline"
        requiresNetwork
        onPress={() => router.push(`/outages/${outageId}/edit`)}
      />
      <Button
        label={t(`outages.end.${status}.label`)}
        variant={status === 'current' ? 'primary' : 'secondary'}
        requiresNetwork
        isLoading={endOutage.isPending}
        onPress={confirmEnd}
      />
    </>
  );
}
