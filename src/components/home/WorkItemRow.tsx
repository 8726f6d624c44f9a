import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeLocation } from '@/components/serviceRequests/location';
import { Touchable } from '@/components/ui/actions/Touchable';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import type { WorkItem } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

export function WorkItemRow({ item }: { item: WorkItem }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { at, isLate, isUrgent } = item;
  const isToday = calendar.getDay(at) === calendar.getDay();
  const urgentColor = isUrgent ? 'warning' : 'foreground';

  return (
    <Touchable
      onPress={() => router.push(`/${item.isOrder ? 'orders' : 'requests'}/${item.id}`)}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2.5"
    >
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {item.title}
        </Text>
        <Text variant="meta" color="muted" numberOfLines={1}>
          {joinMeta(
            describeLocation(t, item),
            item.assigneeName ?? t('serviceRequests.unassigned'),
          )}
        </Text>
      </View>
      <View className="max-w-[40%] items-end">
        <Text variant="label" color={isLate ? 'danger' : urgentColor} numberOfLines={1}>
          {isToday ? calendar.formatTime(at) : calendar.formatDay(at)}
        </Text>
        {(isLate || isUrgent) && (
          <Text variant="caption" color={isLate ? 'danger' : 'warning'}>
            {t(isLate ? 'serviceRequests.late' : 'serviceRequests.priorities.urgent')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
