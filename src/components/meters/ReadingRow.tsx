import { router } from 'expo-router';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { canHouseholdEdit, formatValue, getTotalConsumption } from '@/domain/meters/readings';
import { useDeleteReading } from '@/hooks/meters/useMeters';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsOffice } from '@/hooks/useSession';
import type { MeterReadingResponse, MeterResponse } from '@/http/generated/api.schemas';
import { openFileViewer } from '@/services/fileViewer';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';
import { joinMeta } from '@/utils/text';

interface ReadingRowProps {
  meter: MeterResponse;
  reading: MeterReadingResponse;
}

export function ReadingRow({ meter, reading }: ReadingRowProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOffice = useIsOffice();
  const deletion = useDeleteReading(reading.id);
  const canEdit = isOffice || canHouseholdEdit(calendar, meter, reading);
  const month = calendar.formatMonth(reading.period);
  const consumption = getTotalConsumption(reading);
  const unit = t(`meters.units.${meter.utility}`);
  const hasPhotos = reading.photos.length > 0;

  function confirmDeletion(): void {
    showConfirmation({
      title: t('meters.reading.deleteTitle', { month }),
      message: t('meters.reading.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: deletion.mutate,
    });
  }

  function openMenu(): void {
    showMenu(month, [
      canEdit && {
        label: t('meters.reading.correct'),
        icon: Pencil,
        onPress: () => router.push(`/meters/${meter.id}/readings/${reading.id}`),
      },
      ...reading.photos.map((photo, index) => ({
        label: t('meters.history.openPhoto', { number: index + 1 }),
        icon: ImageIcon,
        onPress: () => openFileViewer(photo),
      })),
      isOffice && {
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ]);
  }

  return (
    <Row
      title={month}
      meta={joinMeta(
        meter.hasNightZone
          ? `${formatValue(reading.value)} / ${formatValue(reading.nightValue)}`
          : formatValue(reading.value),
        reading.isMeterReplaced && t('meters.history.replaced'),
        reading.isRollover && t('meters.reading.dialChanges.rollover'),
        reading.correctedAt && t('meters.history.corrected'),
        hasPhotos && t('meters.history.hasPhoto'),
      )}
      value={consumption === null ? undefined : `${formatValue(consumption)} ${unit}`}
      onPress={canEdit || hasPhotos ? openMenu : undefined}
    />
  );
}
