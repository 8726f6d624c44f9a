import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { DayField } from '@/components/ui/fields/DayField';
import { TextField } from '@/components/ui/fields/TextField';
import { DocumentGroup } from '@/http/generated/api.schemas';
import { createDocumentBodyTitleMax } from '@/http/generated/validation';

interface DocumentValues {
  title: string;
  group: DocumentGroup;
  datedOn: string;
}

/** The fields that both adding and editing a document have. */
export function DocumentFields<Values extends DocumentValues>({
  control,
}: {
  control: Control<Values>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name={'title' as Path<Values>}
        label={t('documents.form.title')}
        placeholder={t('documents.form.titlePlaceholder')}
        lengthLimit={createDocumentBodyTitleMax}
      />
      <ChoiceField
        control={control}
        name={'group' as Path<Values>}
        label={t('documents.form.group')}
        hint={t('documents.form.groupHint')}
        options={Object.values(DocumentGroup).map((value) => ({
          value,
          label: t(`documents.groups.${value}`),
        }))}
      />
      <DayField
        control={control}
        name={'datedOn' as Path<Values>}
        label={t('documents.form.date')}
      />
    </>
  );
}
