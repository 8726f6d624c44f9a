import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useProfileQuery, useUser } from '@/hooks/useSession';
import { getMembershipOptions } from '@/http/client';
import {
  acknowledgeIncident,
  getAlarmState,
  getSecurityEvent,
  listOfflineHubs,
  listOpenIncidents,
  listSecurityEvents,
  reportFalseAlarm,
  resolveIncident,
  resolveOfflineHubs,
} from '@/http/generated/api';
import type { OpenIncidentsResponse, SecurityEventResponse } from '@/http/generated/api.schemas';
import { resolveIncidentBody } from '@/http/generated/validation';
import { fetchAllItems } from '@/http/pagination';
import { ACCOUNT_SCOPED, getInitialItemOptions, PERSISTED } from '@/http/queryClient';
import { ACTIVE_INCIDENT_QUERY_KEY } from '@/services/queue/panicHandler';

import { POLLING_OPTIONS } from './useFreshness';

/** Names the exceptions, so that a new incident type sounds the siren by default. */
export function isEmergency({ type }: SecurityEventResponse): boolean {
  return type !== 'tamper' && type !== 'offline';
}

/** True until a guard responds, and again after a repeated press of Panic. */
export function isUnanswered(incident: SecurityEventResponse): boolean {
  return incident.status === 'open' || incident.isRepeatUnanswered;
}

export function canReportFalseAlarm(incident: SecurityEventResponse): boolean {
  return !incident.resolved && !incident.falseAlarmAt && incident.type !== 'offline';
}

/** Loads every page, since an unacknowledged alarm may be sorted after any number of panics. */
async function fetchOpenIncidents(
  membershipId: string,
): Promise<Omit<OpenIncidentsResponse, 'nextCursor'>> {
  let offlineHubs: OpenIncidentsResponse['offlineHubs'] = null;
  let isSilenced = false;
  const items = await fetchAllItems(async (params) => {
    const page = await listOpenIncidents(params, getMembershipOptions(membershipId));
    ({ offlineHubs, isSilenced } = page);
    return page;
  });
  return { items, offlineHubs, isSilenced };
}

export function useOpenIncidents() {
  const membershipId = useUser().id;
  return useQuery({
    queryKey: ['incidents', 'open', membershipId],
    queryFn: () => fetchOpenIncidents(membershipId),
    meta: ACCOUNT_SCOPED,
    ...POLLING_OPTIONS,
  });
}

/** The selected household's most urgent incident. It has its own key, for sendPanic to write to. */
export function useActiveIncident() {
  const hasHouse = !!useProfileQuery().data?.houseId;
  return useScreenQuery({
    queryKey: ACTIVE_INCIDENT_QUERY_KEY,
    queryFn: async () => (await getAlarmState()).activeIncident,
    enabled: hasHouse,
    meta: PERSISTED,
    ...POLLING_OPTIONS,
  });
}

export function useSecurityEvents(filter: { resolved?: boolean } = {}) {
  return usePagedQuery({
    queryKey: ['incidents', 'list', filter],
    fetchPage: (page) => listSecurityEvents({ ...page, ...filter }),
  });
}

export function useOfflineHubs() {
  return usePagedQuery({
    queryKey: ['incidents', 'list', 'offlineHubs'],
    fetchPage: (page) => listOfflineHubs(page),
  });
}

export function useIncident(incidentId: string) {
  return useScreenQuery({
    queryKey: ['incidents', 'detail', incidentId],
    queryFn: () => getSecurityEvent(incidentId),
    ...getInitialItemOptions<SecurityEventResponse>('incidents', incidentId),
    ...POLLING_OPTIONS,
  });
}

export function useAcknowledgeIncident(incidentId: string) {
  const membershipId = useUser().id;
  return useApiMutation({
    mutationFn: () => acknowledgeIncident(incidentId, getMembershipOptions(membershipId)),
    invalidates: ['incidents'],
  });
}

export function useReportFalseAlarm(incidentId: string) {
  return useApiMutation({
    mutationFn: () => reportFalseAlarm(incidentId),
    invalidates: ['incidents', 'home'],
  });
}

/** Resolves one incident, or every offline hub if `incidentId` is undefined. */
export function useResolutionForm(incidentId: string | undefined, onSuccess: () => void) {
  const { t } = useTranslation();
  return useApiForm({
    schema: resolveIncidentBody,
    defaultValues: { note: '' },
    submit: async ({ note }) => {
      await (incidentId ? resolveIncident(incidentId, { note }) : resolveOfflineHubs({ note }));
    },
    invalidates: ['incidents'],
    successMessage: t('alarms.desk.resolved'),
    onSuccess,
  });
}
