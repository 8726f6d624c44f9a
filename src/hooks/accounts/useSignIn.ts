import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSessionManager } from '@/hooks/useSession';
import { hasErrorCode } from '@/http/errors';
import { requestSignInCode, verifySignInCode } from '@/http/generated/api';
import type { SignInResponse, SignInVerification } from '@/http/generated/api.schemas';
import { requestSignInCodeBody, verifySignInCodeBody } from '@/http/generated/validation';
import { showErrorToast } from '@/services/i18n';
import { useSessionStore } from '@/stores/useSessionStore';
import { useSignInStore } from '@/stores/useSignInStore';
import { buildJoinPath } from '@/utils/inviteCodes';

const { inviteCode, displayName } = verifySignInCodeBody.shape;
// The API takes both fields as optional, since only a first sign-in needs them.
const JOIN_SCHEMA = verifySignInCodeBody.pick({}).extend({
  inviteCode: inviteCode.refine(Boolean),
  displayName: displayName.refine(Boolean),
});

async function requestCode(email: string): Promise<void> {
  await requestSignInCode({ email });
  useSignInStore.setState({ email, codeRequestedAt: Date.now() });
}

function verifyCode(fields: Partial<SignInVerification>): Promise<SignInResponse> {
  const { email, code } = useSignInStore.getState();
  return verifySignInCode({
    email,
    code,
    deviceName: Constants.deviceName?.slice(0, 200),
    ...fields,
  });
}

function useCompleteSignIn(): (credentials: SignInResponse) => void {
  const sessionManager = useSessionManager();
  return (credentials) => {
    sessionManager
      .signIn(credentials)
      .then(() => useSignInStore.setState(useSignInStore.getInitialState()), showErrorToast);
  };
}

export function useEmailForm() {
  return useApiForm({
    schema: requestSignInCodeBody,
    defaultValues: { email: useSignInStore.getState().email },
    submit: ({ email }) => requestCode(email),
    onSuccess: () => router.push('/sign-in/code'),
  });
}

export function useResendCode() {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => requestCode(useSignInStore.getState().email),
    invalidates: [],
    successMessage: t('accounts.code.resent'),
  });
}

/** Signs in, or opens the invite step if the e-mail has no account yet. */
export function useVerifyCode() {
  const completeSignIn = useCompleteSignIn();
  return useApiMutation({
    mutationFn: async (code: string) => {
      useSignInStore.setState({ code });
      try {
        const credentials = await verifyCode({});
        // An existing account redeems a link's invite afterwards, so a bad one cannot block sign-in.
        const linkCode = useSignInStore.getState().inviteCode;
        useSessionStore.setState({ pendingPath: linkCode ? buildJoinPath(linkCode) : null });
        completeSignIn(credentials);
      } catch (error) {
        if (!hasErrorCode(error, 'invite_required')) {
          throw error;
        }
        router.push('/sign-in/invite');
      }
    },
    invalidates: [],
    isSilent: true,
  });
}

export function useJoinForm() {
  const draft = useSignInStore.getState();
  return useApiForm({
    schema: JOIN_SCHEMA,
    defaultValues: { inviteCode: draft.inviteCode, displayName: draft.displayName },
    submit: ({ inviteCode, displayName }) => {
      // Stored because `code_expired` unmounts this form.
      useSignInStore.setState({ inviteCode, displayName });
      return verifyCode({ inviteCode, displayName });
    },
    onSuccess: useCompleteSignIn(),
    handleError: (error) => {
      if (hasErrorCode(error, 'code_expired')) {
        router.back();
      }
      return false;
    },
  });
}
