import type { PassRefusalReason, PassResponse } from '@/http/generated/api.schemas';

const IMMEDIATE_START_TOLERANCE_MS = 5000;

export type PassState = 'active' | PassRefusalReason;

/** A pass valid from its creation counts as started, even if this phone's clock is slow. */
function hasStarted({ validFrom, createdAt }: PassResponse, now: number): boolean {
  const immediateStartLimit = Date.parse(createdAt) + IMMEDIATE_START_TOLERANCE_MS;
  return Date.parse(validFrom) <= Math.max(now, immediateStartLimit);
}

/** Applies the server's validity rule to a cached `pass` at `now`, in milliseconds. */
export function getPassState(pass: PassResponse, now: number): PassState {
  if (pass.status !== 'active') {
    return pass.status;
  }
  if (pass.validTo && Date.parse(pass.validTo) <= now) {
    return 'expired';
  }
  return hasStarted(pass, now) ? 'active' : 'not_yet_valid';
}

/** True if the pass is valid now or becomes valid later. */
export function isUsable(state: PassState): boolean {
  return state === 'active' || state === 'not_yet_valid';
}
