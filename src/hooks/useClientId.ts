import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns the `clientId` of one create, and a function to call once that create has succeeded. */
export function useClientId(): [clientId: string, renewClientId: () => void] {
  const [clientId, setClientId] = useState(() => randomUUID());
  return [clientId, () => setClientId(randomUUID())];
}
