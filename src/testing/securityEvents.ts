import type { SecurityEventResponse } from '@/http/generated/api.schemas';

/** By default an open panic of house 47. */
export function createIncident(
  overrides: Partial<SecurityEventResponse> = {},
): SecurityEventResponse {
  return {
    id: 'incident-1',
    houseId: 'house-47',
    houseNumber: '47',
    type: 'panic',
    kind: null,
    zone: null,
    source: 'app',
    at: '2027-05-10T08:59:00Z',
    receivedAt: '2027-05-10T08:59:01Z',
    mode: null,
    actorName: 'Viktor',
    status: 'open',
    resolved: false,
    acknowledgedAt: null,
    acknowledgedByName: null,
    resolvedAt: null,
    resolvedByName: null,
    resolutionNote: null,
    falseAlarmAt: null,
    repeatedAt: null,
    isRepeatUnanswered: false,
    companyStatus: null,
    forwardedAt: null,
    contacts: [],
    ...overrides,
  };
}
