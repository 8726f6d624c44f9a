import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/actions/MenuButton';
import { useDeleteMeter, useSetMeterActive } from '@/hooks/meters/useMeters';
import type { MeterResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

import { EditMeterSheet } from './EditMeterSheet';

export function MeterMenuButton({ meter }: { meter: MeterResponse }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const setActive = useSetMeterActive(meter.id);
  const deleteMeter = useDeleteMeter(meter.id);

  function confirmDeactivation(): void {
    showConfirmation({
      title: t('meters.meter.deactivateTitle'),
      message: t('meters.meter.deactivateMessage'),
      confirmLabel: t('meters.meter.deactivate'),
      requiresNetwork: true,
      onConfirm: () => setActive.mutate(false),
    });
  }

  function confirmDeletion(): void {
    showConfirmation({
      title: t('meters.meter.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: deleteMeter.mutate,
    });
  }

  return (
    <>
      <MenuButton
        title={t('meters.meter.title')}
        isLoading={setActive.isPending || deleteMeter.isPending}
        items={[
          { label: t('common.edit'), icon: Pencil, onPress: () => setIsEditing(true) },
          meter.active
            ? { label: t('meters.meter.deactivate'), icon: Archive, onPress: confirmDeactivation }
            : {
                label: t('meters.meter.activate'),
                icon: ArchiveRestore,
                onPress: () => setActive.mutate(true),
              },
          !meter.lastPeriod && {
            label: t('common.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      {isEditing && <EditMeterSheet meter={meter} onClose={() => setIsEditing(false)} />}
    </>
  );
}
