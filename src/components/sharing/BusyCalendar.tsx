import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthStepper } from '@/components/ui/actions/MonthStepper';
import { Badge } from '@/components/ui/content/Badge';
import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import { listBusyIntervals, getDayInterval, listCalendarDays } from '@/domain/sharing/intervals';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import type { BusyPeriodResponse } from '@/http/generated/api.schemas';
import { capitalizeText, MONTH_FORMAT } from '@/utils/dates';

import { BusyCalendarDay } from './BusyCalendarDay';
import { formatBusyInterval } from './formatBusyInterval';

const COLUMN_STYLE = { width: '14.28%' } as const;

interface BusyCalendarProps {
  busyIntervals: BusyPeriodResponse[];
  selectedDay: string;
  onSelect: (day: string) => void;
}

/** A month with its busy days marked, above the busy intervals of the selected day. */
export function BusyCalendar({ busyIntervals, selectedDay, onSelect }: BusyCalendarProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const now = useNow();
  const currentMonth = calendar.getMoment().format(MONTH_FORMAT);
  const [month, setMonth] = useState(currentMonth);
  const days = listCalendarDays(calendar, month);

  function listIntervalsOfDay(day: string): BusyPeriodResponse[] {
    return listBusyIntervals(calendar, busyIntervals, getDayInterval(calendar, day), now);
  }

  const selectedIntervals = listIntervalsOfDay(selectedDay);
  return (
    <Card className="p-1">
      <MonthStepper month={month} minMonth={currentMonth} onChange={setMonth} />
      <View aria-hidden className="flex-row pb-1">
        {days.slice(0, 7).map((day) => (
          <Text key={day} variant="meta" color="muted" className="text-center" style={COLUMN_STYLE}>
            {capitalizeText(calendar.getMoment(day).format('dd'))}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap">
        {days.map((day) => (
          <View key={day} style={COLUMN_STYLE}>
            {day.startsWith(month) && (
              <BusyCalendarDay
                day={day}
                isBusy={listIntervalsOfDay(day).length > 0}
                isSelected={day === selectedDay}
                onPress={() => onSelect(day)}
              />
            )}
          </View>
        ))}
      </View>
      <View aria-live="polite" className="mx-3 mt-2 gap-2 border-t border-border py-3">
        {selectedIntervals.length === 0 && (
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="label">{calendar.formatDay(selectedDay)}</Text>
            <Badge label={t('sharing.calendar.free')} tone="success" />
          </View>
        )}
        {selectedIntervals.map(({ start, end, isMine }) => (
          <View key={start} className="flex-row items-center gap-2">
            <Text variant="label" className="flex-1">
              {formatBusyInterval(t, calendar, { start, end }, now)}
            </Text>
            <Badge
              label={t(isMine ? 'sharing.calendar.mine' : 'sharing.calendar.busy')}
              tone={isMine ? 'info' : 'warning'}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
