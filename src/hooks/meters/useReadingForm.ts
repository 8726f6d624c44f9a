import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type DialChange,
  formatValueInput,
  getDialChange,
  listOpenPeriods,
} from '@/domain/meters/readings';
import { BILL_RESOURCES } from '@/hooks/bills/useBills';
import { type ApiForm, useApiForm } from '@/hooks/useApiForm';
import { useCalendar } from '@/hooks/useCalendar';
import { useServices } from '@/hooks/useServices';
import { hasErrorCode } from '@/http/errors';
import { createMeterReading, patchMeterReading } from '@/http/generated/api';
import type { MeterReadingResponse, MeterResponse } from '@/http/generated/api.schemas';
import {
  createMeterReadingBody,
  createMeterReadingBodyValueRegExp,
} from '@/http/generated/validation';
import { type Attachment, uploadAttachments } from '@/services/attachments';
import { getErrorMessage } from '@/services/i18n';
import { goBack } from '@/services/navigation';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';

export interface ReadingValues {
  period: string;
  value: string;
  nightValue: string;
  dialChange: DialChange;
  oldFinalValue: string;
  oldFinalNightValue: string;
  newInitialValue: string;
  newInitialNightValue: string;
  isConfirmed: boolean;
  photos: Attachment[];
}

const REPLACEMENT_NAMES = [
  'oldFinalValue',
  'oldFinalNightValue',
  'newInitialValue',
  'newInitialNightValue',
] as const;

/** Returns the request's fields for `dialChange`, which clear those of any other choice. */
function buildDialFields(dialChange: DialChange) {
  const isMeterReplaced = dialChange === 'replaced';
  const clearedNames = isMeterReplaced ? [] : REPLACEMENT_NAMES;
  return {
    ...Object.fromEntries(clearedNames.map((name) => [name, null])),
    isMeterReplaced,
    isRollover: dialChange === 'rollover',
  };
}

/** Submits a reading of `meter`, or corrects `reading`. */
export function useReadingForm(meter: MeterResponse, reading?: MeterReadingResponse) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [currentPeriod] = listOpenPeriods(useCalendar());
  const valueSchema = z
    .string()
    .min(1)
    .regex(createMeterReadingBodyValueRegExp, t('meters.reading.invalid'));

  const form: ApiForm<ReadingValues> = useApiForm<ReadingValues, MeterReadingResponse>({
    schema: createMeterReadingBody.extend({
      value: valueSchema,
      ...(meter.hasNightZone && { nightValue: valueSchema }),
    }),
    defaultValues: {
      period: reading?.period ?? meter.duePeriod ?? currentPeriod,
      value: formatValueInput(reading?.value),
      nightValue: formatValueInput(reading?.nightValue),
      dialChange: getDialChange(reading),
      oldFinalValue: formatValueInput(reading?.oldFinalValue),
      oldFinalNightValue: formatValueInput(reading?.oldFinalNightValue),
      newInitialValue: formatValueInput(reading?.newInitialValue),
      newInitialNightValue: formatValueInput(reading?.newInitialNightValue),
      isConfirmed: false,
      photos: reading?.photos ?? [],
    },
    submit: async (allValues, allChanges) => {
      const { photos, dialChange, ...values } = allValues;
      const { photos: changedPhotos, dialChange: changedDial, ...changes } = allChanges;
      const fileIds = await uploadAttachments(files, photos, values.clientId);
      const dialFields = buildDialFields(dialChange);
      if (!reading) {
        return createMeterReading(meter.id, { ...values, ...dialFields, fileIds });
      }
      return patchMeterReading(reading.id, {
        ...changes,
        ...(changedDial && dialFields),
        ...(changedPhotos && { fileIds }),
      });
    },
    invalidates: ['meters', ...BILL_RESOURCES],
    successMessage: reading ? t('common.saved') : t('meters.reading.submitted'),
    onSuccess: goBack,
    handleError: (error) => {
      if (hasErrorCode(error, 'reading_below_previous')) {
        showMenu(getErrorMessage(error), [
          { label: t('meters.reading.belowReplaced'), onPress: () => setDialChange('replaced') },
          {
            label: t('meters.reading.belowRollover'),
            requiresNetwork: true,
            onPress: () => {
              setDialChange('rollover');
              form.submitForm();
            },
          },
          { label: t('meters.reading.edit'), onPress: () => form.setFocus('value') },
        ]);
        return true;
      }
      if (hasErrorCode(error, 'unusual_consumption')) {
        showConfirmation({
          title: t('meters.reading.unusualTitle'),
          message: getErrorMessage(error),
          confirmLabel: t('meters.reading.unusualConfirm'),
          cancelLabel: t('meters.reading.edit'),
          requiresNetwork: true,
          onConfirm: () => form.submitConfirmed({ isConfirmed: true }),
        });
        return true;
      }
      return false;
    },
  });

  function setDialChange(dialChange: DialChange): void {
    form.setValue('dialChange', dialChange, { shouldDirty: true });
  }

  return form;
}
