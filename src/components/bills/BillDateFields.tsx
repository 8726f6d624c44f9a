import { useTranslation } from 'react-i18next';

import { DayPicker } from '@/components/ui/fields/DayPicker';
import { Field } from '@/components/ui/fields/Field';
import { NativePicker } from '@/components/ui/fields/NativePicker';
import type { BillDates } from '@/domain/bills/billRules';
import { usePeriodOptions } from '@/hooks/bills/usePeriodOptions';

interface BillDateFieldsProps {
  dates: BillDates;
  onChange: (dates: BillDates) => void;
}

export function BillDateFields({ dates, onChange }: BillDateFieldsProps) {
  const { t } = useTranslation();
  const periodOptions = usePeriodOptions();
  return (
    <>
      <Field label={t('bills.fields.period')}>
        <NativePicker
          label={t('bills.fields.period')}
          options={periodOptions}
          value={dates.period}
          onChange={(period) => onChange({ ...dates, period })}
        />
      </Field>
      <Field label={t('bills.fields.dueDate')}>
        <DayPicker
          label={t('bills.fields.dueDate')}
          day={dates.dueDate}
          onChange={(dueDate) => onChange({ ...dates, dueDate })}
        />
      </Field>
    </>
  );
}
