import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/components/files/AttachmentField';
import { DayField } from '@/components/ui/fields/DayField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useDocumentVersionForm } from '@/hooks/documents/useDocuments';

interface DocumentVersionSheetProps {
  documentId: string;
  onClose: () => void;
}

export function DocumentVersionSheet({ documentId, onClose }: DocumentVersionSheetProps) {
  const { t } = useTranslation();
  const form = useDocumentVersionForm(documentId, onClose);
  return (
    <FormSheet
      form={form}
      title={t('documents.replace')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <AttachmentField
        allowsPdf
        control={form.control}
        name="files"
        label={t('documents.form.file')}
        hint={t('documents.form.replaceHint')}
        maxCount={1}
      />
      <DayField control={form.control} name="datedOn" label={t('documents.form.date')} />
    </FormSheet>
  );
}
