import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatValueInput, listOpenPeriods } from '@/domain/meters/readings';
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
import { getErrorMessage, i18n } from '@/services/i18n';
import { goBack } from '@/services/navigation';
import { showConfirmation } from '@/stores/useDialogStore';

export interface ReadingValues {
  period: string;
  value: string;
  nightValue: string;
  isMeterReplaced: boolean;
  isConfirmed: boolean;
  photos: Attachment[];
}

/** Shows `error` in a confirmation dialog, whose confirm button calls `onConfirm`. */
function showRefusal(textKey: 'below' | 'unusual', error: unknown, onConfirm: () => void): void {
  showConfirmation({
    title: i18n.t(`meters.reading.${textKey}Title`),
    message: getErrorMessage(error),
    confirmLabel: i18n.t(`meters.reading.${textKey}Confirm`),
    cancelLabel: i18n.t('meters.reading.edit'),
    requiresNetwork: true,
    onConfirm,
  });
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
      period: reading?.period ?? currentPeriod,
      value: formatValueInput(reading?.value),
      nightValue: formatValueInput(reading?.nightValue),
      isMeterReplaced: reading?.isMeterReplaced ?? false,
      isConfirmed: false,
      photos: reading?.photos ?? [],
    },
    submit: async ({ photos, ...values }, { photos: changedPhotos, ...changes }) => {
      const fileIds = await uploadAttachments(files, photos, values.clientId);
      return reading
        ? patchMeterReading(reading.id, { ...changes, ...(changedPhotos && { fileIds }) })
        : createMeterReading(meter.id, { ...values, fileIds });
    },
    invalidates: ['meters'],
    successMessage: reading ? t('common.saved') : t('meters.reading.submitted'),
    onSuccess: goBack,
    handleError: (error) => {
      if (hasErrorCode(error, 'reading_below_previous')) {
        showRefusal('below', error, () => {
          form.setValue('isMeterReplaced', true);
          form.submitForm();
        });
        return true;
      }
      if (hasErrorCode(error, 'unusual_consumption')) {
        showRefusal('unusual', error, () => form.submitConfirmed({ isConfirmed: true }));
        return true;
      }
      return false;
    },
  });
  return form;
}
