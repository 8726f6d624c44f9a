import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useDocument } from '@/hooks/documents/useDocuments';
import { useRouteId } from '@/hooks/useRouteId';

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
