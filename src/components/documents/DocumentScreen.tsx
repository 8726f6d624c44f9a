import { useTranslation } from 'react-i18next';
import { useRouteId } from '@/hooks/useRouteId';
import { useDocument } from '@/hooks/documents/useDocuments';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { DocumentDetail } from './DocumentDetail';

export function DocumentScreen() {
  const { t } = useTranslation();
  const query = useDocument(useRouteId());
  return (
    <QueryScreen title={t('documents.title')} query={query}>
      {(document) => <DocumentDetail document={document} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
