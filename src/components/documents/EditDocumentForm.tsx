import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useEditDocumentForm } from '@/hooks/documents/useDocuments';
import type { DocumentResponse } from '@/http/generated/api.schemas';

import { DocumentFields } from './DocumentFields';

export function EditDocumentForm({ document }: { document: DocumentResponse }) {
  const { t } = useTranslation();
  const form = useEditDocumentForm(document);
  return (
    <FormScreen form={form} title={t('documents.edit')} submitLabel={t('common.save')}>
      <DocumentFields control={form.control} />
    </FormScreen>
  );
}
