import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';

import type { Palette } from '@/constants/theme';
import { useCalendar } from '@/hooks/useCalendar';
import { usePalette } from '@/hooks/useTheme';
import { formatDeviceDay } from '@/utils/dates';

import { Icon } from './Icon';
import { SelectBox } from './SelectBox';
import { Sheet } from './Sheet';

export interface DayRange {
  minDay?: string;
  maxDay?: string;
}

interface DayPickerProps extends DayRange {
  label: string;
  day: string | null;
  onChange: (day: string) => void;
  hasError?: boolean;
}

function createStyles(palette: Palette) {
  const label = { color: palette.foreground, fontFamily: 'Geist_500Medium', fontSize: 15 };
  const title = { ...label, fontFamily: 'Geist_600SemiBold', fontSize: 17 };
  const selected = { backgroundColor: palette.foreground, borderRadius: 12 };
  const selectedLabel = { color: palette.background };
  return {
    day_label: label,
    month_label: label,
    year_label: label,
    month_selector_label: title,
    year_selector_label: title,
    weekday_label: { ...label, color: palette.muted, fontSize: 13 },
    today: { backgroundColor: palette.inset, borderRadius: 12 },
    selected,
    selected_month: selected,
    selected_year: selected,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
    disabled_label: { opacity: 0.35 },
  };
}

/** Chooses a `YYYY-MM-DD` day from a calendar in a sheet. */
export function DayPicker({ label, day, onChange, hasError, minDay, maxDay }: DayPickerProps) {
  const { i18n } = useTranslation();
  const calendar = useCalendar();
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);

  // The calendar works in the phone's timezone, so only its day is used, never its instant.
  function handleChange({ date }: { date: DateType }): void {
    setIsOpen(false);
    onChange(formatDeviceDay(Number(date)));
  }

  return (
    <>
      <SelectBox
        label={label}
        icon={CalendarDays}
        text={day ? calendar.formatDay(day) : undefined}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <DateTimePicker
            mode="single"
            date={day ?? undefined}
            minDate={minDay}
            maxDate={maxDay}
            locale={i18n.language}
            firstDayOfWeek={1}
            styles={createStyles(palette)}
            components={{
              IconPrev: <Icon icon={ChevronLeft} />,
              IconNext: <Icon icon={ChevronRight} />,
            }}
            onChange={handleChange}
          />
        </Sheet>
      )}
    </>
  );
}
