import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import { TextField } from '@/components/ui/fields/TextField';
import { useEmailForm } from '@/hooks/accounts/useSignIn';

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
      <TextField
        autoFocus
        control={form.control}
        name="email"
        label={t('accounts.email.label')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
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
