import { useTranslation } from 'react-i18next';

import { useEmailChange } from '@/hooks/accounts/useEmailChange';
import { useUser } from '@/hooks/useSession';

import { CodeStep } from './CodeStep';
import { EmailField } from './EmailField';
import { SignInStep } from './SignInStep';

export function EmailChangeScreen() {
  const { t } = useTranslation();
  const currentEmail = useUser().email;
  const { form, codeRequestedAt, editEmail, ...codeStep } = useEmailChange();
  const title = t('accounts.emailChange.title');

  if (codeRequestedAt) {
    return (
      <CodeStep {...codeStep} title={title} codeRequestedAt={codeRequestedAt} onBack={editEmail} />
    );
  }
  return (
    <SignInStep
      title={title}
      headline={t('accounts.emailChange.headline')}
      headlineAccent={t('accounts.emailChange.headlineAccent')}
      message={t('accounts.emailChange.message', { email: currentEmail })}
      submitButton={{
        label: t('accounts.email.submit'),
        isLoading: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <EmailField
        control={form.control}
        label={t('accounts.emailChange.label')}
        onSubmit={form.submitForm}
      />
    </SignInStep>
  );
}
