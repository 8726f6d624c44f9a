import { createPanic } from '@/http/generated/api';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';
import { invalidateResources, queryClient } from '@/http/queryClient';

import type { QueueHandler } from './types';

export const ACTIVE_INCIDENT_QUERY_KEY = ['incidents', 'active'] as const;
export const PANIC_CHANNEL = 'panic';

/** Caches the response itself, so the panic stays on screen if the refetch that follows fails. */
export async function cacheActiveIncident(incident: SecurityEventResponse): Promise<void> {
  if (!incident.resolved) {
    await queryClient.cancelQueries({ queryKey: ACTIVE_INCIDENT_QUERY_KEY });
    queryClient.setQueryData(ACTIVE_INCIDENT_QUERY_KEY, incident);
  }
  void invalidateResources(['incidents', 'home']);
}

export async function sendPanic(clientId: string, pressedAt: string): Promise<void> {
  await cacheActiveIncident(await createPanic({ clientId, pressedAt }));
}

export const panicHandler: QueueHandler<'panic'> = {
  getChannel: () => PANIC_CHANNEL,
  // A press withdraws a false alarm, and must not wait behind one that keeps failing.
  supersededKind: 'falseAlarm',
  sendItem: ({ clientId, payload }) => sendPanic(clientId, payload.pressedAt),
};
