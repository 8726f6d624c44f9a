import { useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { useCalendar } from '@/hooks/useCalendar';
import { getEndAfterStartChange, resolveEndChange } from '@/utils/intervalEditing';

import type { DayRange } from './DayGrid';
import { InstantField } from './InstantField';

interface IntervalFieldsProps<Values extends FieldValues> extends DayRange {
  control: Control<Values>;
  start: { name: Path<Values>; label: string };
  end: { name: Path<Values>; label: string };
}

/** Two InstantFields. `utils/intervalEditing.ts` decides when the end follows the start. */
export function IntervalFields<Values extends FieldValues>({
  control,
  start,
  end,
  ...range
}: IntervalFieldsProps<Values>) {
  const calendar = useCalendar();
  const { field: startField } = useController({ control, name: start.name });
  const { field: endField } = useController({ control, name: end.name });
  const [derivedEnd, setDerivedEnd] = useState<string>();
  const interval = { start: startField.value, end: endField.value };

  function changeStart(newStart: string): void {
    const newEnd = getEndAfterStartChange(calendar, interval, newStart);
    startField.onChange(newStart);
    if (newEnd !== interval.end) {
      endField.onChange(newEnd);
      setDerivedEnd(newEnd);
    }
  }

  function changeEnd(newEnd: string): void {
    endField.onChange(resolveEndChange(calendar, interval, newEnd, interval.end === derivedEnd));
  }

  return (
    <>
      <InstantField control={control} {...start} {...range} onChange={changeStart} />
      <InstantField control={control} {...end} {...range} onChange={changeEnd} />
    </>
  );
}
