import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { getProfile } from '@/http/generated/api';
import type { UserResponse } from '@/http/generated/api.schemas';
import { PERSISTED } from '@/http/queryClient';
import { PROFILE_QUERY_KEY, type SessionManager } from '@/services/SessionManager';
import { useSessionStore } from '@/stores/useSessionStore';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const UserContext = createContext<UserResponse | null>(null);

export function useSessionManager(): SessionManager {
  const manager = use(SessionManagerContext);
  if (!manager) {
    throw new Error('useSessionManager was called outside SessionManagerContext');
  }
  return manager;
}

export function useProfileQuery() {
  // A switch replaces the query in the cache, and the observer finds the new one when it renders.
  const membershipId = useSessionStore((state) => state.session?.userId);
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => getProfile(),
    meta: PERSISTED,
    enabled: !!membershipId,
  });
}

export function useUser(): UserResponse {
  const user = use(UserContext);
  if (!user) {
    throw new Error('useUser was called outside UserContext');
  }
  return user;
}

export function useIsManager(): boolean {
  return useUser().role === 'manager';
}

/** False only inside a MembershipScope for another membership. */
export function useIsSelectedMembership(): boolean {
  const { id } = useUser();
  return useSessionStore((state) => state.session?.userId === id);
}

/** True for the roles that work with the town's money and its house register. */
export function useIsOffice(): boolean {
  return ['manager', 'accountant'].includes(useUser().role);
}
