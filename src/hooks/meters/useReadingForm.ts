import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type ApiForm, useApiForm } from '@/hooks/useApiForm';
import { useCalendar } from '@/hooks/useCalendar';
import { useServices } from '@/hooks/useServices';
import { hasErrorCode } from '@/http/errors';
import { createMeterReading, updateMeterReading } from '@/http/generated/api';
import type { MeterReadingResponse, MeterResponse } from '@/http/generated/api.schemas';
import {
  createMeterReadingBody,
  createMeterReadingBodyValueRegExp,
} from '@/http/generated/validation';
import { type Attachment, uploadAttachments } from '@/services/attachments';
import { getErrorMessage } from '@/services/i18n';
import { goBack } from '@/services/navigation';
import { showConfirmation } from '@/stores/useDialogStore';

import { formatValueInput, listOpenPeriods } from './readings';

export interface ReadingValues {
  period: string;
  value: string;
  nightValue: string;
  isMeterReplaced: boolean;
  isConfirmed: boolean;
  photos: Attachment[];
}

/** The refusals that the user can overrule, each by resending with `flag` set. */
const CONFIRMABLE_ERRORS = [
  { code: 'reading_below_previous', flag: 'isMeterReplaced', textKey: 'below' },
  { code: 'unusual_consumption', flag: 'isConfirmed', textKey: 'unusual' },
] as const;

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
    submit: async ({ photos, period, clientId, ...values }) => {
      const content = { ...values, fileIds: await uploadAttachments(files, photos) };
      return reading
        ? updateMeterReading(reading.id, content)
        : createMeterReading(meter.id, { ...content, period, clientId });
    },
    invalidates: ['meters'],
    successMessage: reading ? t('common.saved') : t('meters.reading.submitted'),
    onSuccess: goBack,
    handleError: (error) => {
      // A confirmation holds for one request, since the value may be edited after a failure.
      form.setValue('isConfirmed', false);
      const refusal = CONFIRMABLE_ERRORS.find(({ code }) => hasErrorCode(error, code));
      if (refusal) {
        showConfirmation({
          title: t(`meters.reading.${refusal.textKey}Title`),
          message: getErrorMessage(error),
          confirmLabel: t(`meters.reading.${refusal.textKey}Confirm`),
          cancelLabel: t('meters.reading.edit'),
          onConfirm: () => {
            form.setValue(refusal.flag, true);
            form.submitForm();
          },
        });
      }
      return !!refusal;
    },
  });
  return form;
}
