import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Field } from '@/components/ui/fields/Field';
import { useNow } from '@/hooks/useNow';
import { getErrorMessage } from '@/services/i18n';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { SignInStep } from './SignInStep';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  title?: string;
  email: string;
  codeRequestedAt: number;
  verifyCode: UseMutationResult<unknown, Error, string>;
  resendCode: UseMutationResult<unknown, Error, void>;
  onBack?: () => void;
}

/** Takes the six digits that were mailed to `email`, and submits them once they are complete. */
export function CodeStep({
  email,
  codeRequestedAt,
  verifyCode,
  resendCode,
  ...header
}: CodeStepProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const elapsedSeconds = Math.max(0, Math.floor((useNow(1000) - codeRequestedAt) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  function changeCode(newCode: string): void {
    if (verifyCode.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      verifyCode.mutate(newCode);
    } else {
      verifyCode.reset();
    }
  }

  return (
    <SignInStep
      {...header}
      headline={t('accounts.code.headline')}
      headlineAccent={t('accounts.code.headlineAccent')}
      message={t('accounts.code.message', { email })}
      submitButton={{
        label: t('common.continue'),
        isDisabled: code.length < CODE_LENGTH,
        isLoading: verifyCode.isPending,
        onPress: () => verifyCode.mutate(code),
      }}
    >
      <Field
        label={t('accounts.code.label')}
        error={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
      >
        <CodeInput
          label={t('accounts.code.label')}
          code={code}
          hasError={verifyCode.isError}
          onChange={changeCode}
        />
      </Field>
      <Button
        isCompact
        requiresNetwork
        variant="plain"
        label={
          remainingSeconds > 0
            ? t('accounts.code.resendIn', { seconds: remainingSeconds })
            : t('accounts.code.resend')
        }
        isDisabled={remainingSeconds > 0}
        isLoading={resendCode.isPending}
        onPress={() => resendCode.mutate(undefined, { onSuccess: () => changeCode('') })}
      />
    </SignInStep>
  );
}
