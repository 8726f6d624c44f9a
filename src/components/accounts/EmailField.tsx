import type { Control } from 'react-hook-form';

import { TextField } from '@/components/ui/fields/TextField';

interface EmailFieldProps {
  control: Control<{ email: string }>;
  label: string;
  onSubmit: () => void;
}

export function EmailField({ control, label, onSubmit }: EmailFieldProps) {
  return (
    <TextField
      autoFocus
      control={control}
      name="email"
      label={label}
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={onSubmit}
    />
  );
}
