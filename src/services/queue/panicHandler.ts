import { getMembershipOptions } from '@/http/client';
import { createPanic } from '@/http/generated/api';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';
import { invalidateResources, queryClient } from '@/http/queryClient';
import { isSelectedMembership } from '@/stores/useSessionStore';

import type { QueueHandler } from './types';

export const ACTIVE_INCIDENT_QUERY_KEY = ['incidents', 'active'] as const;
export const PANIC_CHANNEL = 'panic';

/** Caches the response itself, so the panic stays on screen if the refetch that follows fails. */
export async function cacheActiveIncident(
  membershipId: string,
  incident: SecurityEventResponse,
): Promise<void> {
  if (!incident.resolved && isSelectedMembership(membershipId)) {
    await queryClient.cancelQueries({ queryKey: ACTIVE_INCIDENT_QUERY_KEY });
    queryClient.setQueryData(ACTIVE_INCIDENT_QUERY_KEY, incident);
  }
  void invalidateResources(['incidents', 'home']);
}

export async function sendPanic(
  membershipId: string,
  clientId: string,
  pressedAt: string,
): Promise<void> {
  const incident = await createPanic({ clientId, pressedAt }, getMembershipOptions(membershipId));
  await cacheActiveIncident(membershipId, incident);
}

export const panicHandler: QueueHandler<'panic'> = {
  getChannel: () => PANIC_CHANNEL,
  // A press withdraws a false alarm, and must not wait behind one that keeps failing.
  supersededKind: 'falseAlarm',
  sendItem: ({ membershipId, clientId, payload }) =>
    sendPanic(membershipId, clientId, payload.pressedAt),
};
