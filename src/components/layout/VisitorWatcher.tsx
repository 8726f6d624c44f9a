import { MembershipScope } from '@/components/accounts/MembershipScope';
import { EntryRequestOverlay } from '@/components/entryRequests/EntryRequestOverlay';
import { SilentErrorBoundary } from '@/components/ui/states/SilentErrorBoundary';
import { useMemberships } from '@/hooks/accounts/useMemberships';

/** Shows the visitors who wait at the gate for any of the account's houses. */
export function VisitorWatcher() {
  return useMemberships()
    .filter(({ houseId }) => houseId)
    .map((membership) => (
      <MembershipScope key={membership.id} membership={membership}>
        <SilentErrorBoundary>
          <EntryRequestOverlay />
        </SilentErrorBoundary>
      </MembershipScope>
    ));
}
