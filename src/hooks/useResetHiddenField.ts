import { useEffect } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

/** Resets the field `name` while `isVisible` is false, so that its value cannot fail validation. */
export function useResetHiddenField<Values extends FieldValues>(
  { resetField }: Pick<UseFormReturn<Values>, 'resetField'>,
  name: Path<Values>,
  isVisible: boolean,
): void {
  useEffect(() => {
    if (!isVisible) {
      resetField(name);
    }
  }, [resetField, name, isVisible]);
}
