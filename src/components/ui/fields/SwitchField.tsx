import { type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import type { FormFieldProps } from '@/components/ui/types';

/** Place it in a RowGroup. */
export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values>) {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return <SwitchRow title={label} meta={hint} isOn={value} onChange={onChange} />;
}
