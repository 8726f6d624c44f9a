import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import type { SharedItemResponse } from '@/http/generated/api.schemas';

const TONES = { free: 'success', busy: 'warning', late: 'danger', retired: 'neutral' } as const;

function getAvailability({ active, busyUntil }: SharedItemResponse, now: number) {
  if (!active) {
    return 'retired';
  }
  if (!busyUntil) {
    return 'free';
  }
  return Date.parse(busyUntil) < now ? 'late' : 'busy';
}

export function ItemAvailability({ item }: { item: SharedItemResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const availability = getAvailability(item, useNow());
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Badge label={t(`sharing.availability.${availability}`)} tone={TONES[availability]} />
      {availability === 'busy' && !!item.busyUntil && (
        <Text variant="meta" color="muted">
          {t('sharing.availability.until', {
            time: `${calendar.formatDate(item.busyUntil)}, ${calendar.formatTime(item.busyUntil)}`,
          })}
        </Text>
      )}
    </View>
  );
}
