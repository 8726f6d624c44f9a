import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { isEventActive } from '@/hooks/events/useEvents';
import { useCalendar } from '@/hooks/useCalendar';
import type { EventResponse } from '@/http/generated/api.schemas';

export function EventDateTile({ event }: { event: EventResponse }) {
  const start = useCalendar().getMoment(event.startsAt);
  return (
    <View className="min-h-12 min-w-12 items-center justify-center rounded-xl bg-inset p-1">
      <Text
        variant="overline"
        color={isEventActive(event) ? 'accent' : 'muted'}
        className="text-[11px] leading-[14px] tracking-[0.3px]"
      >
        {start.format('MMM').slice(0, 3)}
      </Text>
      <Text variant="header" className="font-bold">
        {start.format('D')}
      </Text>
    </View>
  );
}
