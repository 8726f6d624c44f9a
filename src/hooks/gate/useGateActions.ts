import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { GateRecordDetails, Visitor } from '@/domain/passes/gateRecords';
import { type GateHouse, useGateHouses } from '@/hooks/passes/useGateHouses';
import { useGateRecorder } from '@/hooks/passes/useGateRecorder';
import { useApiForm } from '@/hooks/useApiForm';
import type { ManualEntryReason } from '@/http/generated/api.schemas';
import { createManualEntryBody, createUnmatchedExitBody } from '@/http/generated/validation';
import { showErrorToast } from '@/services/i18n';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/useToastStore';

// A second tap this soon is a double tap, which may have landed on the next row.
const REPEAT_DELAY_MS = 700;
// The name may be left out in a hurry: the reason then stands for it.
const ENTRY_SCHEMA = createManualEntryBody.extend({
  guestName: createUnmatchedExitBody.shape.guestName,
});

interface VisitValues {
  houseId: string | null;
  guestName: string | null;
  plate: string | null;
}

/** Returns a function that stores a record on one tap. It resolves with undefined if it did not. */
export function useOneTapRecorder() {
  const storeRecord = useGateRecorder();
  const lastTapRef = useRef(0);

  return async function recordTap<Details extends GateRecordDetails>(
    details: Details,
    message: string,
  ) {
    if (Math.abs(Date.now() - lastTapRef.current) < REPEAT_DELAY_MS) {
      return undefined;
    }
    lastTapRef.current = Date.now();
    try {
      const stored = await storeRecord(details);
      showToast(message);
      notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
      return stored;
    } catch (error) {
      showErrorToast(error);
      return undefined;
    }
  };
}

export function useEmergencyEntry() {
  const { t } = useTranslation();
  const recordTap = useOneTapRecorder();
  return (house?: GateHouse) =>
    recordTap(
      {
        type: 'manualEntry',
        reason: 'emergency',
        guestName: t('passes.reasons.emergency'),
        plate: null,
        houseId: house?.id ?? null,
        houseNumber: house?.houseNumber ?? null,
        entryRequestId: null,
      },
      t('gate.emergency.recorded'),
    );
}

/** The route's `houseId`, `guestName` and `plate` prefill a form. */
function useVisitValues() {
  const params = useLocalSearchParams<{ houseId?: string; guestName?: string; plate?: string }>();
  const houses = useGateHouses().data;
  const defaultValues: VisitValues = {
    houseId: params.houseId || null,
    guestName: params.guestName ?? '',
    plate: params.plate ?? '',
  };

  function describeVisit({ houseId, guestName, plate }: VisitValues) {
    const houseNumber = houses?.find(({ id }) => id === houseId)?.houseNumber ?? null;
    return { houseId, houseNumber, plate, guestName: guestName ?? '' };
  }

  return { defaultValues, describeVisit };
}

export function useManualEntryForm(entryRequestId: string | null) {
  const { t } = useTranslation();
  const storeRecord = useGateRecorder();
  const { defaultValues, describeVisit } = useVisitValues();
  const reason: ManualEntryReason = defaultValues.houseId ? 'phone_approval' : 'other';
  return useApiForm<VisitValues & { reason: ManualEntryReason }, unknown>({
    schema: ENTRY_SCHEMA,
    defaultValues: { ...defaultValues, reason },
    submit: (values) =>
      storeRecord(
        {
          ...describeVisit(values),
          type: 'manualEntry',
          reason: values.reason,
          guestName: values.guestName || t(`passes.reasons.${values.reason}`),
          entryRequestId,
        },
        values.clientId,
      ),
    successMessage: t('passes.gate.outcomes.sent'),
    onSuccess: () => router.dismissTo('/gate'),
  });
}

export function useUnmatchedExitForm() {
  const { t } = useTranslation();
  const storeRecord = useGateRecorder();
  const { defaultValues, describeVisit } = useVisitValues();
  return useApiForm({
    schema: createUnmatchedExitBody.refine(({ guestName, plate }) => !!(guestName || plate), {
      path: ['plate'],
      message: t('gate.exit.subjectMissing'),
    }),
    defaultValues,
    submit: (values) =>
      storeRecord({ ...describeVisit(values), type: 'unmatchedExit' }, values.clientId),
    successMessage: t('gate.exit.recorded'),
    onSuccess: goBack,
  });
}

/** Use one for a whole list, so that a double tap does not log the exit of the next visitor. */
export function useVisitorExit() {
  const { t } = useTranslation();
  const recordTap = useOneTapRecorder();
  return ({ entry, guestName, plate, houseNumber }: Visitor) =>
    recordTap({ type: 'exit', entry, guestName, plate, houseNumber }, t('gate.exit.recorded'));
}
