import type { ReactNode } from 'react';

import { Button } from '@/components/ui/actions/Button';
import type { FormStatus } from '@/hooks/useApiForm';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

import { ScrollContent } from './ScrollContent';
import { StackScreen } from './StackScreen';

interface FormScreenProps {
  title: string;
  form: FormStatus;
  submitLabel: string;
  action?: ReactNode;
  children: ReactNode;
}

export function FormScreen({ title, form, submitLabel, action, children }: FormScreenProps) {
  useDiscardConfirmation(form.hasUnsavedChanges);
  return (
    <StackScreen
      title={title}
      action={action}
      footer={
        <Button
          label={submitLabel}
          onPress={form.submitForm}
          isLoading={form.isSubmitting}
          requiresNetwork
        />
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </StackScreen>
  );
}
