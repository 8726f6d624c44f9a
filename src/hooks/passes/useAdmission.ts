import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useQueueItems } from '@/hooks/useOfflineQueue';
import { isTemporaryError } from '@/http/errors';
import { createPassEntry, getPass } from '@/http/generated/api';
import type { PassResponse } from '@/http/generated/api.schemas';
import { storeEndedPass } from '@/services/gateLists';
import { useIsOffline } from '@/stores/useConnectionStore';
import { getServerTime } from '@/stores/useServerClockStore';
import { showToast } from '@/stores/useToastStore';

import { useEndedPasses } from './useEndedPasses';
import { useGateRecorder } from './useGateRecorder';
import { usePassState } from './usePassState';

// Shorter than the default timeout, so that a slow request falls back to the offline queue.
const ENTRY_TIMEOUT_MS = 5000;

/** Fetches `passId` and, if it is not active, stores it as ended, which overrides the cached list. */
async function storeRefusedPass(passId: string): Promise<void> {
  const pass = await getPass(passId, { timeout: ENTRY_TIMEOUT_MS }).catch(() => undefined);
  if (pass && pass.status !== 'active') {
    storeEndedPass(pass);
  }
}

/** Returns true if the entry was saved, false after a temporary error. Throws any other error. */
async function sendEntry(passId: string, clientId: string): Promise<boolean> {
  try {
    await createPassEntry(passId, { clientId }, { timeout: ENTRY_TIMEOUT_MS });
    return true;
  } catch (error) {
    if (isTemporaryError(error)) {
      return false;
    }
    await storeRefusedPass(passId);
    throw error;
  }
}

/** Returns `pass` as ended if this phone knows that, or holds any guard's unsent entry on it. */
function useLocalPass(pass: PassResponse): PassResponse {
  const endedPass = useEndedPasses()?.find(({ id }) => id === pass.id);
  const queuedEntry = useQueueItems('gateRecord').find(
    ({ payload }) => payload.type === 'passEntry' && payload.passId === pass.id,
  );
  if (!endedPass && queuedEntry && pass.type === 'one_time') {
    return { ...pass, status: 'used', usedAt: queuedEntry.payload.recordedAt };
  }
  return endedPass ?? pass;
}

/** Checks `listedPass` against the clock and this phone's entries, and records one entry on it. */
export function useAdmission(listedPass: PassResponse) {
  const { t } = useTranslation();
  const storeRecord = useGateRecorder();
  const isOffline = useIsOffline();
  const [clientId] = useState(() => randomUUID());
  const pass = useLocalPass(listedPass);

  async function recordEntry(): Promise<'sent' | 'queued'> {
    const { id: passId, guestName, houseNumber, plate } = pass;
    const enteredAt = new Date(getServerTime()).toISOString();
    const isSent = !isOffline && (await sendEntry(passId, clientId));
    if (!isSent) {
      // The same clientId, because the failed request may have been saved.
      await storeRecord({ type: 'passEntry', passId, guestName, houseNumber, plate }, clientId);
    }
    if (pass.type === 'one_time') {
      storeEndedPass({ ...pass, status: 'used', usedAt: enteredAt });
    }
    return isSent ? 'sent' : 'queued';
  }

  const mutation = useApiMutation({
    mutationFn: recordEntry,
    invalidates: ['passes', 'passEntries'],
    onSuccess: (outcome) => showToast(t(`passes.gate.outcomes.${outcome}`)),
  });
  return { pass, state: usePassState(pass, 1000), mutation };
}
