import { create } from 'zustand';

/** What the sign-in screens have collected. It stays out of route parameters, which links can set. */
export const useSignInStore = create(() => ({
  email: '',
  code: '',
  inviteCode: '',
  displayName: '',
  codeRequestedAt: 0,
}));
