import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormFieldProps } from '@/components/ui/types';
import { MAX_AMOUNT_KOPECKS } from '@/constants/limits';
import { formatMoney, formatMoneyInput, parseMoney } from '@/utils/money';

import { Field } from './Field';
import { Input } from './Input';

/** Holds kopecks: null when empty, and NaN when the text is not an amount. */
export function MoneyField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [text, setText] = useState(value === null ? '' : formatMoneyInput(value));

  function handleChange(newText: string): void {
    setText(newText);
    onChange(newText.trim() ? parseMoney(newText) : null);
  }

  // The schema's limit is in kopecks, which a user would misread.
  const errorMessage =
    error && value > MAX_AMOUNT_KOPECKS
      ? t('common.validation.tooBig', { limit: formatMoney(MAX_AMOUNT_KOPECKS) })
      : error?.message;
  return (
    <Field label={label} hint={hint} error={errorMessage}>
      <Input
        ref={ref}
        aria-label={label}
        inputMode="decimal"
        placeholder="0,00 ₴"
        value={text}
        onChangeText={handleChange}
        hasError={!!error}
      />
    </Field>
  );
}
