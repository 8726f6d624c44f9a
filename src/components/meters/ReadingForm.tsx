import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/files/AttachmentField';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { SwitchField } from '@/components/ui/fields/SwitchField';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { listUnsubmittedPeriods } from '@/domain/meters/readings';
import { useReadingForm } from '@/hooks/meters/useReadingForm';
import { useCalendar } from '@/hooks/useCalendar';
import type { MeterReadingResponse, MeterResponse } from '@/http/generated/api.schemas';
import { createMeterReadingBodyFileIdsMax } from '@/http/generated/validation';

import { MeterRow } from './MeterRow';
import { ReadingField } from './ReadingField';

interface ReadingFormProps {
  meter: MeterResponse;
  /** The reading to correct. */
  reading?: MeterReadingResponse;
}

export function ReadingForm({ meter, reading }: ReadingFormProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const form = useReadingForm(meter, reading);
  const isMeterReplaced = useWatch({ control: form.control, name: 'isMeterReplaced' });
  const periods = reading ? [reading.period] : listUnsubmittedPeriods(calendar, meter);
  const zoneProps = {
    control: form.control,
    unit: t(`meters.units.${meter.utility}`),
    isMeterReplaced,
  };

  return (
    <FormScreen
      form={form}
      title={t(reading ? 'meters.reading.correct' : 'meters.reading.submit')}
      submitLabel={t(reading ? 'common.save' : 'common.send')}
    >
      <RowGroup>
        <MeterRow meter={meter} />
      </RowGroup>
      <ChoiceField
        control={form.control}
        name="period"
        label={t('meters.reading.period')}
        options={periods.map((value) => ({ value, label: calendar.formatMonth(value) }))}
      />
      <ReadingField
        {...zoneProps}
        name="value"
        label={t(meter.hasNightZone ? 'meters.reading.dayValue' : 'meters.reading.value')}
        previousValue={reading ? reading.previousValue : meter.lastValue}
      />
      {meter.hasNightZone && (
        <ReadingField
          {...zoneProps}
          name="nightValue"
          label={t('meters.reading.nightValue')}
          previousValue={reading ? reading.previousNightValue : meter.lastNightValue}
        />
      )}
      <AttachmentField
        control={form.control}
        name="photos"
        label={t('meters.reading.photos')}
        maxCount={createMeterReadingBodyFileIdsMax}
      />
      <RowGroup>
        <SwitchField
          control={form.control}
          name="isMeterReplaced"
          label={t('meters.reading.replaced')}
          hint={t('meters.reading.replacedHint')}
        />
      </RowGroup>
    </FormScreen>
  );
}
