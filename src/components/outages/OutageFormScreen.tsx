import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { InstantField } from '@/components/ui/fields/InstantField';
import { IntervalFields } from '@/components/ui/fields/IntervalFields';
import { SwitchField } from '@/components/ui/fields/SwitchField';
import { TextField } from '@/components/ui/fields/TextField';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useOutageForm } from '@/hooks/outages/useOutages';
import type { OutageResponse } from '@/http/generated/api.schemas';
import { createOutageBodyDescriptionMax } from '@/http/generated/validation';

import { OUTAGE_KINDS } from './describeOutage';
import { StreetsField } from './StreetsField';

export function OutageFormScreen({ outage }: { outage?: OutageResponse }) {
  const { t } = useTranslation();
  const form = useOutageForm(outage);
  const { control } = form;
  const [startsNow, isEndUnknown] = useWatch({ control, name: ['startsNow', 'isEndUnknown'] });
  const startField = { name: 'startsAt', label: t('outages.start') } as const;
  const endField = { name: 'expectedEndAt', label: t('outages.expectedEnd') } as const;

  return (
    <FormScreen
      form={form}
      title={outage ? t('outages.edit') : t('outages.create')}
      submitLabel={outage ? t('common.save') : t('outages.announce')}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('outages.form.kind')}
        options={OUTAGE_KINDS.map((value) => ({ value, label: t(`outages.kinds.${value}`) }))}
      />
      <StreetsField control={control} name="streets" label={t('outages.where')} />
      <RowGroup>
        {!outage && (
          <SwitchField
            control={control}
            name="startsNow"
            label={t('outages.form.hasStarted')}
            hint={t('outages.form.hasStartedHint')}
          />
        )}
        <SwitchField
          control={control}
          name="isEndUnknown"
          label={t('outages.form.isEndUnknown')}
          hint={t('outages.form.isEndUnknownHint')}
        />
      </RowGroup>
      {!startsNow && !isEndUnknown && (
        <IntervalFields control={control} start={startField} end={endField} />
      )}
      {!startsNow && isEndUnknown && <InstantField control={control} {...startField} />}
      {startsNow && !isEndUnknown && <InstantField control={control} {...endField} />}
      <TextField
        multiline
        control={control}
        name="description"
        label={t('outages.form.description')}
        placeholder={t('outages.form.descriptionPlaceholder')}
        hint={t('outages.notifyNotice')}
        lengthLimit={createOutageBodyDescriptionMax}
      />
    </FormScreen>
  );
}
