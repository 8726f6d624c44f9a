import { View } from 'react-native';

import { useCalendar } from '@/hooks/useCalendar';

import { Text } from './Text';

/** The month and day of `instant` in the town's timezone. */
export function DateTile({ instant, isAccented }: { instant: string; isAccented: boolean }) {
  const date = useCalendar().getMoment(instant);
  return (
    <View className="min-h-12 min-w-12 items-center justify-center rounded-xl bg-inset p-1">
      <Text
        variant="overline"
        color={isAccented ? 'accent' : 'muted'}
        className="text-[11px] leading-[14px] tracking-[0.3px]"
      >
        {date.format('MMM').slice(0, 3)}
      </Text>
      <Text variant="header" className="font-bold">
        {date.format('D')}
      </Text>
    </View>
  );
}
