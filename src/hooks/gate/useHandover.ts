import { queryOptions } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useGateRecorder } from '@/hooks/passes/useGateRecorder';
import { useApiForm } from '@/hooks/useApiForm';
import { useQueueItems } from '@/hooks/useOfflineQueue';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listHandoverNotes } from '@/http/generated/api';
import type { HandoverNoteResponse } from '@/http/generated/api.schemas';
import { createHandoverNoteBody } from '@/http/generated/validation';
import { PERSISTED } from '@/http/queryClient';
import { goBack } from '@/services/navigation';

export const HANDOVER_NOTES_QUERY = queryOptions({
  queryKey: ['handoverNotes'],
  queryFn: () => listHandoverNotes(),
  meta: PERSISTED,
});

/** The latest notes, newest first, after those that this phone has not sent yet. */
export function useHandoverNotes(): PagedQuery<HandoverNoteResponse> {
  const { t } = useTranslation();
  const { data, error, refetch } = useScreenQuery(HANDOVER_NOTES_QUERY);
  const guardName = t('passes.entries.queued');
  const queuedNotes = useQueueItems('gateRecord')
    .flatMap(({ clientId: id, payload }) =>
      payload.type === 'note'
        ? [{ id, guardName, text: payload.text, writtenAt: payload.recordedAt }]
        : [],
    )
    .reverse();
  const hasData = !!data || queuedNotes.length > 0;
  return { data: hasData ? [...queuedNotes, ...(data?.items ?? [])] : undefined, error, refetch };
}

export function useHandoverForm() {
  const { t } = useTranslation();
  const storeRecord = useGateRecorder();
  return useApiForm({
    schema: createHandoverNoteBody,
    defaultValues: { text: '' },
    submit: ({ clientId, text }) =>
      storeRecord({ type: 'note', text, guestName: '', plate: null, houseNumber: null }, clientId),
    successMessage: t('gate.handover.saved'),
    onSuccess: goBack,
  });
}
