import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import { useEmailForm } from '@/hooks/accounts/useSignIn';

import { EmailField } from './EmailField';
import { SignInStep } from './SignInStep';

export function EmailScreen() {
  const { t } = useTranslation();
  const form = useEmailForm();
  return (
    <SignInStep
      headline={t('accounts.email.headline')}
      headlineAccent={t('accounts.email.headlineAccent')}
      message={t('accounts.email.message')}
      submitButton={{
        label: t('accounts.email.submit'),
        isLoading: form.isSubmitting,
        onPress: form.submitForm,
      }}
    >
      <EmailField
        control={form.control}
        label={t('accounts.email.label')}
        onSubmit={form.submitForm}
      />
      <Text variant="meta" color="muted">
        {t('accounts.email.consent')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="secondary"
          label={t('legal.rules.title')}
          onPress={() => router.push('/rules')}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('legal.privacy.title')}
          onPress={() => router.push('/privacy')}
        />
      </View>
    </SignInStep>
  );
}
