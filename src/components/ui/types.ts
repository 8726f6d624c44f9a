import type { Control, FieldValues, Path } from 'react-hook-form';

/** One choice of a chip bar, segmented control or picker. */
export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The props of every form control. `control` comes from useApiForm. */
export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}
