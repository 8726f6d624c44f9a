import { MembershipScope } from '@/components/accounts/MembershipScope';
import { GuardWatcher } from '@/components/alarms/GuardWatcher';
import { useMemberships } from '@/hooks/accounts/useMemberships';

/** A sibling of the root navigator, so no crash, update screen or switch unmounts it. */
export function EmergencyWatcher() {
  return useMemberships()
    .filter(({ role }) => role === 'guard')
    .map((membership) => (
      <MembershipScope key={membership.id} membership={membership}>
        <GuardWatcher />
      </MembershipScope>
    ));
}
