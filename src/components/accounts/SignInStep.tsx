import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';

interface SignInStepProps {
  /** The default is “Sign in”. */
  title?: string;
  headline: string;
  headlineAccent: string;
  message: string;
  submitButton: ButtonProps;
  onBack?: () => void;
  children: ReactNode;
}

export function SignInStep({
  title,
  headline,
  headlineAccent,
  message,
  submitButton,
  onBack,
  children,
}: SignInStepProps) {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={title ?? t('accounts.signIn')}
      onBack={onBack}
      footer={<Button {...submitButton} requiresNetwork />}
    >
      <ScrollContent>
        <Text role="heading" variant="title" className="mt-3">
          {headline}{' '}
          <Text variant="title" className="font-serif">
            {headlineAccent}
          </Text>
        </Text>
        <Text color="muted" className="-mt-1 mb-3">
          {message}
        </Text>
        {children}
      </ScrollContent>
    </StackScreen>
  );
}
