import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayPicker } from '@/components/ui/fields/DayPicker';
import { Field } from '@/components/ui/fields/Field';
import { NativePicker } from '@/components/ui/fields/NativePicker';
import type { FormFieldProps } from '@/components/ui/types';
import { getOrderDayRange, listSlots, moveSlotToDay } from '@/domain/serviceOrders/slots';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';

/** Holds the ISO start of a slot, chosen as a day and one of that day's remaining slots. */
export function SlotField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormFieldProps<Values>) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const now = useNow();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const day = calendar.getDay(value);

  return (
    <Field label={label} error={error?.message}>
      <View className="flex-row gap-2">
        <View className="flex-[3]">
          <DayPicker
            {...getOrderDayRange(calendar, now)}
            label={t('serviceOrders.form.day')}
            day={day}
            hasError={!!error}
            onChange={(newDay) => onChange(moveSlotToDay(calendar, value, newDay, now))}
          />
        </View>
        <View className="flex-[2]">
          <NativePicker
            label={t('serviceOrders.form.time')}
            value={value}
            hasError={!!error}
            onChange={onChange}
            options={listSlots(calendar, day, now).map((slot) => ({
              value: slot,
              label: calendar.formatTime(slot),
            }))}
          />
        </View>
      </View>
    </Field>
  );
}
