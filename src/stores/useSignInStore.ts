import { create } from 'zustand';

/** The values entered during sign-in. They are not route parameters, because a link can set those. */
export const useSignInStore = create(() => ({
  email: '',
  code: '',
  inviteCode: '',
  displayName: '',
  codeRequestedAt: 0,
}));
