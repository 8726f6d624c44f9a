import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { useJoinForm } from '@/hooks/accounts/useSignIn';

import { InviteCodeField } from './InviteCodeField';
import { SignInStep } from './SignInStep';

export function InviteCodeScreen() {
  const { t } = useTranslation();
  const form = useJoinForm();
  return (
    <SignInStep
      headline={t('accounts.join.headline')}
      headlineAccent={t('accounts.join.headlineAccent')}
      message={t('accounts.join.message')}
      submitButton={{
        label: t('accounts.join.submit'),
        isLoading: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <InviteCodeField control={form.control} name="inviteCode" />
      <TextField
        control={form.control}
        name="displayName"
        label={t('accounts.profile.name')}
        hint={t('accounts.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submitForm}
      />
    </SignInStep>
  );
}
