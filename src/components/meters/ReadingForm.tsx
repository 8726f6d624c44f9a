import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/files/AttachmentField';
import { MonthStepper } from '@/components/ui/actions/MonthStepper';
import { Card } from '@/components/ui/content/Card';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { Notice } from '@/components/ui/states/Notice';
import {
  DIAL_CHANGES,
  getValuesBefore,
  listOpenPeriods,
  listUnsubmittedPeriods,
} from '@/domain/meters/readings';
import { useMeterReadings } from '@/hooks/meters/useMeters';
import { useReadingForm } from '@/hooks/meters/useReadingForm';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsOffice } from '@/hooks/useSession';
import type { MeterReadingResponse, MeterResponse } from '@/http/generated/api.schemas';
import { createMeterReadingBodyFileIdsMax } from '@/http/generated/validation';

import { MeterRow } from './MeterRow';
import { ReadingField } from './ReadingField';
import { ReplacementFields } from './ReplacementFields';

interface ReadingFormProps {
  meter: MeterResponse;
  /** The reading to correct. */
  reading?: MeterReadingResponse;
}

export function ReadingForm({ meter, reading }: ReadingFormProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const form = useReadingForm(meter, reading);
  const isOffice = useIsOffice();
  const { control } = form;
  const [period, dialChange] = useWatch({ control, name: ['period', 'dialChange'] });
  const readings = useMeterReadings(meter.id).data ?? [];
  const { previousValue, previousNightValue } = reading ?? getValuesBefore(meter, readings, period);
  const periods = reading ? [reading.period] : listUnsubmittedPeriods(calendar, meter);
  const zoneProps = { control, unit: t(`meters.units.${meter.utility}`) };

  return (
    <FormScreen
      form={form}
      title={t(reading ? 'meters.reading.correct' : 'meters.reading.submit')}
      submitLabel={t(reading ? 'common.save' : 'common.send')}
    >
      <RowGroup>
        <MeterRow meter={meter} />
      </RowGroup>
      {isOffice && !reading ? (
        <Card className="p-1">
          <MonthStepper
            month={period}
            maxMonth={listOpenPeriods(calendar)[0]}
            onChange={(month) => form.setValue('period', month, { shouldDirty: true })}
          />
        </Card>
      ) : (
        <ChoiceField
          control={control}
          name="period"
          label={t('meters.reading.period')}
          hint={periods.length > 1 ? t('meters.reading.orderHint') : undefined}
          options={periods.map((value) => ({ value, label: calendar.formatMonth(value) }))}
        />
      )}
      {reading?.isBilled && (
        <Notice icon={ReceiptText} tone="info" message={t('meters.reading.billedHint')} />
      )}
      <ReadingField
        {...zoneProps}
        name="value"
        label={t(meter.hasNightZone ? 'meters.reading.dayValue' : 'meters.reading.value')}
        previousValue={previousValue}
      />
      {meter.hasNightZone && (
        <ReadingField
          {...zoneProps}
          name="nightValue"
          label={t('meters.reading.nightValue')}
          previousValue={previousNightValue}
        />
      )}
      <ChoiceField
        control={control}
        name="dialChange"
        label={t('meters.reading.dialChange')}
        options={DIAL_CHANGES.map((value) => ({
          value,
          label: t(`meters.reading.dialChanges.${value}`),
        }))}
      />
      {dialChange === 'replaced' && (
        <ReplacementFields control={control} hasNightZone={meter.hasNightZone} />
      )}
      <AttachmentField
        control={control}
        name="photos"
        label={t('meters.reading.photos')}
        maxCount={createMeterReadingBodyFileIdsMax}
      />
    </FormScreen>
  );
}
