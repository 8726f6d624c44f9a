import type { MembershipResponse, UserResponse } from '@/http/generated/api.schemas';

/** What a membership and a profile have in common. */
export type MembershipSummary = Omit<MembershipResponse, 'endDate' | 'unreadNotificationCount'>;

/** Returns the profile that the account of `user` has in `membership`. */
export function applyMembership(user: UserResponse, membership: MembershipSummary): UserResponse {
  const { id, role, townId, townName, townTimezone, houseId, houseNumber } = membership;
  return { ...user, id, role, townId, townName, townTimezone, houseId, houseNumber };
}
