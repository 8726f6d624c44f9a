import { useTranslation } from 'react-i18next';
import { useEditDocumentForm } from '@/hooks/documents/useDocuments';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { DocumentFields } from './DocumentFields';
import type { DocumentResponse } from '@/http/generated/api.schemas';

export function EditDocumentForm({ document }: { document: DocumentResponse }) {
  const { t } = useTranslation();
  const form = useEditDocumentForm(document);
  return (
    <FormScreen form={form} title={t('documents.edit')} submitLabel={t('common.save')}>
      <DocumentFields control={form.control} />
    </FormScreen>
  );
}
