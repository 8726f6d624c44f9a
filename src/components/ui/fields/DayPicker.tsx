import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';

import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCalendar } from '@/hooks/useCalendar';

import { DayGrid, type DayRange } from './DayGrid';
import { SelectBox } from './SelectBox';

interface DayPickerProps extends DayRange {
  label: string;
  day: string | null;
  onChange: (day: string) => void;
  hasError?: boolean;
}

/** Chooses a `YYYY-MM-DD` day from a calendar in a sheet. */
export function DayPicker({ label, day, onChange, hasError, ...range }: DayPickerProps) {
  const calendar = useCalendar();
  const [isOpen, setIsOpen] = useState(false);

  function selectDay(newDay: string): void {
    setIsOpen(false);
    onChange(newDay);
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
          <DayGrid {...range} day={day} onChange={selectDay} />
        </Sheet>
      )}
    </>
  );
}
