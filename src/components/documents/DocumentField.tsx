import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/fields/Field';
import { SelectBox } from '@/components/ui/fields/SelectBox';
import type { FormFieldProps } from '@/components/ui/types';
import { useDocuments } from '@/hooks/documents/useDocuments';
import { showMenu } from '@/stores/useDialogStore';

/** Holds the id of a document for the whole town, or null. A town with none gets no field. */
export function DocumentField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const documents = useDocuments().data?.filter(({ houseId }) => !houseId) ?? [];
  if (documents.length === 0) {
    return null;
  }
  const choices = [{ id: null, title: t('documents.none') }, ...documents];

  function openChoices(): void {
    showMenu(
      label,
      choices.map(({ id, title }) => ({
        label: title,
        isSelected: id === value,
        onPress: () => onChange(id),
      })),
    );
  }

  return (
    <Field label={label} error={error?.message}>
      <SelectBox
        label={label}
        text={documents.find(({ id }) => id === value)?.title}
        hasError={!!error}
        onPress={openChoices}
      />
    </Field>
  );
}
