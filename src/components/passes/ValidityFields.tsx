import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { DayField } from '@/components/ui/fields/DayField';
import { InstantField } from '@/components/ui/fields/InstantField';
import { MAX_DAYS_AHEAD } from '@/domain/passes/passRepetition';
import type { PassFormValues } from '@/hooks/passes/usePassForm';
import { useCalendar } from '@/hooks/useCalendar';
import { PassType } from '@/http/generated/api.schemas';

import { ScheduleFields } from './ScheduleFields';

export function ValidityFields({ control }: { control: Control<PassFormValues> }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [type, oneTimeValidity, permanentValidity] = useWatch({
    control,
    name: ['type', 'oneTimeValidity', 'permanentValidity'],
  });
  const isOneTime = type === 'one_time';
  const validity = isOneTime ? oneTimeValidity : permanentValidity;
  const today = calendar.getDay();
  const dateProps = { control, minDay: today, maxDay: calendar.addDays(today, MAX_DAYS_AHEAD) };
  const oneTimeOptions = [
    { value: 'default', label: t('passes.form.validityOptions.default') },
    { value: 'day', label: t('passes.form.validityOptions.day') },
    { value: 'range', label: t('passes.form.validityOptions.range') },
  ];
  const permanentOptions = [
    { value: 'default', label: t('passes.noEnd') },
    { value: 'through', label: t('passes.form.validityOptions.through') },
  ];

  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label={t('passes.form.type')}
        hint={t(`passes.form.typeHints.${type}`)}
        options={Object.values(PassType).map((value) => ({
          value,
          label: t(`passes.types.${value}`),
        }))}
      />
      <ChoiceField
        key={type}
        control={control}
        name={isOneTime ? 'oneTimeValidity' : 'permanentValidity'}
        label={t('passes.form.validity')}
        options={isOneTime ? oneTimeOptions : permanentOptions}
      />
      {(validity === 'day' || validity === 'through') && (
        <DayField
          {...dateProps}
          name="validThrough"
          label={isOneTime ? t('passes.form.visitDay') : t('passes.form.lastDay')}
          hint={t('passes.form.dayHint')}
        />
      )}
      {validity === 'range' && (
        <>
          <InstantField {...dateProps} name="validFrom" label={t('passes.validFrom')} />
          <InstantField {...dateProps} name="validTo" label={t('passes.validTo')} />
        </>
      )}
      {!isOneTime && <ScheduleFields control={control} />}
    </>
  );
}
