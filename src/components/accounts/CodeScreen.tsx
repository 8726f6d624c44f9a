import { useResendCode, useVerifyCode } from '@/hooks/accounts/useSignIn';
import { useSignInStore } from '@/stores/useSignInStore';

import { CodeStep } from './CodeStep';

export function CodeScreen() {
  const { email, codeRequestedAt } = useSignInStore();
  const verifyCode = useVerifyCode();
  const resendCode = useResendCode();
  return (
    <CodeStep
      email={email}
      codeRequestedAt={codeRequestedAt}
      verifyCode={verifyCode}
      resendCode={resendCode}
    />
  );
}
