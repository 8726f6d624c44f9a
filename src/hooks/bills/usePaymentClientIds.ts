import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/** Keeps one `clientId` for each list of `billIds`, so that only a retry repeats a payment's id. */
export function usePaymentClientIds() {
  const clientIdsRef = useRef(new Map<string, string>());

  function getClientId(billIds: string[]): string {
    const clientId = clientIdsRef.current.get(billIds.join()) ?? randomUUID();
    clientIdsRef.current.set(billIds.join(), clientId);
    return clientId;
  }

  return { getClientId, clearClientIds: () => clientIdsRef.current.clear() };
}
