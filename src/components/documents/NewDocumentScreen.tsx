import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/files/AttachmentField';
import { HouseField } from '@/components/households/HouseField';
import { SwitchField } from '@/components/ui/fields/SwitchField';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useNewDocumentForm } from '@/hooks/documents/useDocuments';

import { DocumentFields } from './DocumentFields';

export function NewDocumentScreen() {
  const { t } = useTranslation();
  const form = useNewDocumentForm();
  const { control } = form;
  const isForHouse = useWatch({ control, name: 'isForHouse' });
  return (
    <FormScreen form={form} title={t('documents.create')} submitLabel={t('common.save')}>
      <AttachmentField
        allowsPdf
        control={control}
        name="files"
        label={t('documents.form.file')}
        maxCount={1}
      />
      <DocumentFields control={control} />
      <RowGroup>
        <SwitchField
          control={control}
          name="isForHouse"
          label={t('documents.form.isForHouse')}
          hint={t('documents.form.isForHouseHint')}
        />
      </RowGroup>
      {isForHouse && (
        <HouseField control={control} name="houseId" label={t('documents.form.house')} />
      )}
    </FormScreen>
  );
}
