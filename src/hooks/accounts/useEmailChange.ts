import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { requestEmailChange, verifyEmailChange } from '@/http/generated/api';
import { requestEmailChangeBody } from '@/http/generated/validation';
import { goBack } from '@/services/navigation';

/** `codeRequestedAt` is undefined on the first step, which asks for the address. */
export function useEmailChange() {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [codeRequestedAt, setCodeRequestedAt] = useState<number>();

  async function requestCode(newEmail: string): Promise<void> {
    await requestEmailChange({ email: newEmail });
    setEmail(newEmail);
    setCodeRequestedAt(Date.now());
  }

  const form = useApiForm({
    schema: requestEmailChangeBody,
    defaultValues: { email: '' },
    submit: (values) => requestCode(values.email),
  });
  const resendCode = useApiMutation({
    mutationFn: () => requestCode(email),
    invalidates: [],
    successMessage: t('accounts.code.resent'),
  });
  const verifyCode = useApiMutation({
    mutationFn: (code: string) => verifyEmailChange({ email, code }),
    invalidates: ['profile', 'members'],
    successMessage: t('accounts.emailChange.done'),
    isSilent: true,
    onSuccess: goBack,
  });

  function editEmail(): void {
    verifyCode.reset();
    setCodeRequestedAt(undefined);
  }

  return { form, email, codeRequestedAt, verifyCode, resendCode, editEmail };
}
