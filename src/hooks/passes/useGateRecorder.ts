import { randomUUID } from 'expo-crypto';

import type { GateRecordDetails } from '@/domain/passes/gateRecords';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { useUser } from '@/hooks/useSession';
import { getServerTime } from '@/stores/useServerClockStore';

/** Returns a function that stores a guard's record on the phone. The queue sends it from there. */
export function useGateRecorder() {
  const queue = useOfflineQueue();
  const { id: guardId, townId } = useUser();

  return async function storeRecord<Details extends GateRecordDetails>(
    details: Details,
    clientId: string = randomUUID(),
  ) {
    const recordedAt = new Date(getServerTime()).toISOString();
    const record = { ...details, townId, guardId, recordedAt };
    await queue.enqueueItem('gateRecord', record, clientId);
    return { clientId, record };
  };
}
