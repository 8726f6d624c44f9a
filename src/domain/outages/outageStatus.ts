import type { OutageResponse, OutageStatus } from '@/http/generated/api.schemas';

export type ActiveOutageStatus = Extract<OutageStatus, 'planned' | 'current'>;

export function isActiveStatus(status: OutageStatus): status is ActiveOutageStatus {
  return status === 'planned' || status === 'current';
}

/** Advances `outage.status` to the timestamp `now`, so that a cached outage is correct offline. */
export function getOutageStatus(outage: OutageResponse, now: number): OutageStatus {
  if (!isActiveStatus(outage.status)) {
    return outage.status;
  }
  if (outage.expiresAt && now >= Date.parse(outage.expiresAt)) {
    return 'ended';
  }
  return now >= Date.parse(outage.startsAt) ? 'current' : outage.status;
}
