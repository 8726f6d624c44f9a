import { useEffect, useEffectEvent, useRef } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
  useWatch,
} from 'react-hook-form';

import type { DayRange } from './DayGrid';
import { InstantField } from './InstantField';

interface IntervalFieldsProps<Values extends FieldValues> extends DayRange {
  control: Control<Values>;
  start: { name: Path<Values>; label: string };
  end: { name: Path<Values>; label: string };
}

/** Two InstantFields. A change of `start` shifts `end` by the same amount. */
export function IntervalFields<Values extends FieldValues>({
  control,
  start,
  end,
  ...range
}: IntervalFieldsProps<Values>) {
  const startTime = Date.parse(useWatch({ control, name: start.name }));
  const previousStartTimeRef = useRef(startTime);
  const { field: endField } = useController({ control, name: end.name });

  const shiftEnd = useEffectEvent((offsetMs: number) =>
    endField.onChange(new Date(Date.parse(endField.value) + offsetMs).toISOString()),
  );
  useEffect(() => {
    if (startTime !== previousStartTimeRef.current) {
      shiftEnd(startTime - previousStartTimeRef.current);
      previousStartTimeRef.current = startTime;
    }
  }, [startTime]);

  return (
    <>
      <InstantField control={control} {...start} {...range} />
      <InstantField control={control} {...end} {...range} />
    </>
  );
}
