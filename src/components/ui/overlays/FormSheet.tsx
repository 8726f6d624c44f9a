import type { ReactNode } from 'react';

import { Button } from '@/components/ui/actions/Button';
import type { FormStatus } from '@/hooks/useApiForm';
import { confirmDiscard } from '@/hooks/useDiscardConfirmation';

import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  form: FormStatus;
  submitLabel: string;
  isDestructive?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A short form, such as a reason or a note. */
export function FormSheet({
  title,
  form,
  submitLabel,
  isDestructive,
  onClose,
  children,
}: FormSheetProps) {
  return (
    <Sheet
      title={title}
      requiresNetwork
      onClose={() => (form.hasUnsavedChanges ? confirmDiscard(onClose) : onClose())}
    >
      {children}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={form.submitForm}
        isLoading={form.isSubmitting}
        requiresNetwork
      />
    </Sheet>
  );
}
