import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { mergeClasses } from '@/utils/classNames';
import { capitalizeText } from '@/utils/dates';

// Four weeks, so that no day number appears twice. The server refuses a later booking.
const DAY_COUNT = 28;

interface DayStripProps {
  firstDay: string;
  selectedDay: string;
  onSelect: (day: string) => void;
}

export function DayStrip({ firstDay, selectedDay, onSelect }: DayStripProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const days = Array.from({ length: DAY_COUNT }, (_item, index) =>
    calendar.addDays(firstDay, index),
  );

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('bookings.day')}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {days.map((day) => {
        const isSelected = day === selectedDay;
        const date = calendar.getMoment(day);
        return (
          <Touchable
            key={day}
            role="radio"
            aria-label={calendar.formatDay(day)}
            aria-checked={isSelected}
            onPress={() => onSelect(day)}
            className={mergeClasses(
              'min-h-16 min-w-[50px] items-center justify-center rounded-2xl border px-2 py-2',
              isSelected ? 'border-foreground bg-foreground' : 'border-border bg-surface',
            )}
          >
            <Text variant="meta" color={isSelected ? 'background' : 'muted'}>
              {capitalizeText(date.format('ddd'))}
            </Text>
            <Text variant="heading" color={isSelected ? 'background' : 'foreground'}>
              {date.date()}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
