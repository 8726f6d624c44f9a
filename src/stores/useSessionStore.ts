import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** Set when the server answers 401 to the current token. */
  isRejected: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, isRejected: false }));
