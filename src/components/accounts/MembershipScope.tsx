import type { ReactNode } from 'react';

import { applyMembership, type MembershipSummary } from '@/domain/accounts/memberships';
import { UserContext, useUser } from '@/hooks/useSession';

interface MembershipScopeProps {
  membership: MembershipSummary;
  children: ReactNode;
}

/**
 * Makes `useUser` return `membership` for a watcher that runs whichever one is selected.
 * The watcher's requests must name it, with `getMembershipOptions`.
 */
export function MembershipScope({ membership, children }: MembershipScopeProps) {
  return <UserContext value={applyMembership(useUser(), membership)}>{children}</UserContext>;
}
