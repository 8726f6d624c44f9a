import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DateTimePicker, { type CalendarDay, type DateType } from 'react-native-ui-datepicker';

import { MonthStepper } from '@/components/ui/actions/MonthStepper';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { mergeClasses } from '@/utils/classNames';
import { capitalizeText, formatDeviceDay, MONTH_FORMAT } from '@/utils/dates';

export interface DayRange {
  minDay?: string;
  maxDay?: string;
}

interface DayGridProps extends DayRange {
  day: string | null;
  onChange: (day: string) => void;
}

function getMonth(day: string): string {
  return day.slice(0, MONTH_FORMAT.length);
}

/**
 * One month of `YYYY-MM-DD` days.
 *
 * The library converts its selection, its today and, in `single` mode, the pressed day through
 * dayjs's timezone plugin, whose `Intl` offsets are unreliable on Hermes. So this uses `multiple`
 * mode, where `datePressed` is a plain local date, and marks the days itself.
 */
export function DayGrid({ day, onChange, minDay, maxDay }: DayGridProps) {
  const { i18n } = useTranslation();
  const today = useCalendar().getDay();
  const [month, setMonth] = useState(getMonth(day ?? today));
  // The library displays the month of the first of its `dates`.
  const dates = useMemo(() => [`${month}-01`], [month]);

  function isOutOfRange(date: DateType): boolean {
    const cellDay = formatDeviceDay(Number(date));
    return (!!minDay && cellDay < minDay) || (!!maxDay && cellDay > maxDay);
  }

  function renderDay({ number, isDisabled }: CalendarDay) {
    const cellDay = `${month}-${String(number).padStart(2, '0')}`;
    return (
      <View
        className={mergeClasses(
          'min-h-11 items-center justify-center self-stretch rounded-xl',
          cellDay === today && 'bg-inset',
          cellDay === day && 'bg-foreground',
          isDisabled && 'opacity-35',
        )}
      >
        <Text color={cellDay === day ? 'background' : 'foreground'} className="font-medium">
          {number}
        </Text>
      </View>
    );
  }

  return (
    <View>
      <MonthStepper
        month={month}
        minMonth={minDay && getMonth(minDay)}
        maxMonth={maxDay && getMonth(maxDay)}
        hasYearArrows
        onChange={setMonth}
      />
      <DateTimePicker
        key={month}
        hideHeader
        mode="multiple"
        dates={dates}
        disabledDates={isOutOfRange}
        locale={i18n.language}
        firstDayOfWeek={1}
        components={{
          Day: renderDay,
          Weekday: ({ name }) => (
            <Text variant="meta" color="muted">
              {capitalizeText(name.min)}
            </Text>
          ),
        }}
        onChange={({ datePressed }) => onChange(formatDeviceDay(Number(datePressed)))}
      />
    </View>
  );
}
