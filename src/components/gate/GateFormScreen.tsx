import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import type { FormStatus } from '@/hooks/useApiForm';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

interface GateFormScreenProps {
  title: string;
  form: FormStatus;
  submitLabel: string;
  children: ReactNode;
}

/** Like FormScreen, for a form that is saved on the phone and so works offline. */
export function GateFormScreen({ title, form, submitLabel, children }: GateFormScreenProps) {
  const { t } = useTranslation();
  useDiscardConfirmation(form.hasUnsavedChanges);
  return (
    <StackScreen
      title={title}
      offlineMessage={t('gate.offline')}
      footer={
        <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </StackScreen>
  );
}
