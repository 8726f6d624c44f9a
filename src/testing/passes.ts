import type { PassResponse } from '@/http/generated/api.schemas';

/** A one-time pass that is valid at the default time of `renderScreen`. */
export function buildPass(overrides: Partial<PassResponse> = {}): PassResponse {
  return {
    id: 'pass-1',
    houseId: 'house-12',
    houseNumber: '12',
    createdBy: 'owner',
    type: 'one_time',
    kind: 'guest',
    guestName: 'Taras Melnyk',
    plate: 'KA 4821 BI',
    code: '482915',
    token: 'token-1',
    validFrom: '2027-05-10T07:00:00Z',
    validTo: '2027-05-10T21:00:00Z',
    schedule: null,
    status: 'active',
    usedAt: null,
    revokedAt: null,
    createdAt: '2027-05-10T07:00:00Z',
    ...overrides,
  };
}
