import { useTranslation } from 'react-i18next';
import { useRouteId } from '@/hooks/useRouteId';
import { useDocument } from '@/hooks/documents/useDocuments';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { EditDocumentForm } from './EditDocumentForm';

export function EditDocumentScreen() {
  const { t } = useTranslation();
  const query = useDocument(useRouteId());
  return (
    <QueryScreen title={t('documents.edit')} query={query}>
      {(document) => <EditDocumentForm document={document} />}
    </QueryScreen>
  );
}
