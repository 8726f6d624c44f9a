import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** Set by a 401 response to the current token. */
  isRejected: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, isRejected: false }));
