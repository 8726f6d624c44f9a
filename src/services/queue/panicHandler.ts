import { createPanic } from '@/http/generated/api';
import { invalidateResources, queryClient } from '@/http/queryClient';

import type { QueueHandler } from './types';

export const ACTIVE_INCIDENT_QUERY_KEY = ['incidents', 'active'] as const;

/** Caches the response itself, so the panic stays on screen if the refetch that follows fails. */
export async function sendPanic(clientId: string, pressedAt: string): Promise<void> {
  const incident = await createPanic({ clientId, pressedAt });
  if (!incident.resolved) {
    await queryClient.cancelQueries({ queryKey: ACTIVE_INCIDENT_QUERY_KEY });
    queryClient.setQueryData(ACTIVE_INCIDENT_QUERY_KEY, incident);
  }
  void invalidateResources(['incidents', 'home']);
}

export const panicHandler: QueueHandler<'panic'> = {
  getChannel: () => 'panic',
  sendItem: ({ clientId, payload }) => sendPanic(clientId, payload.pressedAt),
};
