import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { DateTile } from '@/components/ui/content/DateTile';
import { Text } from '@/components/ui/content/Text';
import { getEventStatus, isEventActive } from '@/domain/events/eventStatus';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import type { EventResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { EventBadge } from './EventBadge';
import { formatAttendance, formatWeekday } from './formatEvent';

export function EventCard({ event }: { event: EventResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const status = getEventStatus(event, useNow());
  return (
    <Card
      onPress={() => router.push(`/events/${event.id}`)}
      className="flex-row items-center gap-3 p-3.5"
    >
      <DateTile instant={event.startsAt} isAccented={isEventActive(status)} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
        <View className="shrink grow basis-44">
          <Text variant="label" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="meta" color="muted">
            {joinMeta(
              `${formatWeekday(calendar, event)}, ${calendar.formatTime(event.startsAt)}`,
              formatAttendance(t, event),
            )}
          </Text>
        </View>
        {status !== 'ended' && <EventBadge status={status} isGoing={event.isGoing} />}
      </View>
    </Card>
  );
}
