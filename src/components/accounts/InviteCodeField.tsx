import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import type { FormFieldProps } from '@/components/ui/types';

export function InviteCodeField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('accounts.join.code')}
      placeholder="ABCD 2345"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      className="font-semibold tracking-[2px]"
    />
  );
}
