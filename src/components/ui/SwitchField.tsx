import { type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from './SwitchRow';
import type { FormFieldProps } from './types';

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
