import { create } from 'zustand';

export interface Session {
  token: string;
  /** The id of the selected membership. */
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** The ids of all memberships of the account, as last loaded. */
  membershipIds: string[];
  /** The route to open once the screens of the selected membership are mounted. */
  pendingPath: string | null;
  /** Set by a 401 response to the current token. */
  isRejected: boolean;
  /** The server's explanation, if it ended the session with the account's last membership. */
  accessEndedMessage: string | null;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  membershipIds: [],
  pendingPath: null,
  isRejected: false,
  accessEndedMessage: null,
}));

export function isSelectedMembership(membershipId: string): boolean {
  return useSessionStore.getState().session?.userId === membershipId;
}

export function isOwnMembership(membershipId: string): boolean {
  return (
    isSelectedMembership(membershipId) ||
    useSessionStore.getState().membershipIds.includes(membershipId)
  );
}
