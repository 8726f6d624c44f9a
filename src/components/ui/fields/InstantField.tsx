import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FormFieldProps } from '@/components/ui/types';
import { useCalendar } from '@/hooks/useCalendar';
import { listTimes } from '@/utils/dates';

import type { DayRange } from './DayGrid';
import { DayPicker } from './DayPicker';
import { Field } from './Field';
import { NativePicker } from './NativePicker';

const TIMES = listTimes(15);

interface InstantFieldProps<Values extends FieldValues> extends FormFieldProps<Values>, DayRange {
  /** Replaces the storing of the chosen instant in the form. */
  onChange?: (instant: string) => void;
}

/** Holds an ISO instant, chosen as a day and a time in the town's timezone. Give it a default. */
export function InstantField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  onChange: handleChange,
  ...range
}: InstantFieldProps<Values>) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const {
    field: { value, onChange: setValue },
    fieldState: { error },
  } = useController({ control, name });
  const onChange = handleChange ?? setValue;
  const day = calendar.getDay(value);
  const time = calendar.formatTime(value);
  const options = [...new Set([...TIMES, time])]
    .sort()
    .map((option) => ({ value: option, label: option }));

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <View className="flex-row gap-2">
        <View className="flex-[3]">
          <DayPicker
            {...range}
            label={label}
            day={day}
            hasError={!!error}
            onChange={(newDay) => onChange(calendar.getInstant(newDay, time))}
          />
        </View>
        <View className="flex-[2]">
          <NativePicker
            label={t('common.timeOf', { label })}
            options={options}
            value={time}
            hasError={!!error}
            onChange={(newTime) => onChange(calendar.getInstant(day, newTime))}
          />
        </View>
      </View>
    </Field>
  );
}
