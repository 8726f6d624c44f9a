import type { FieldValues } from 'react-hook-form';

import { TextField } from '@/components/ui/fields/TextField';
import type { FormFieldProps } from '@/components/ui/types';
import { createPassBodyPlateMaxOne } from '@/http/generated/validation';

export function PlateField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  return (
    <TextField
      {...props}
      placeholder="AA 1234 BB"
      autoCapitalize="characters"
      autoCorrect={false}
      lengthLimit={createPassBodyPlateMaxOne}
    />
  );
}
