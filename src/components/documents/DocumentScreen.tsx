import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useDocument } from '@/hooks/documents/useDocuments';
import { useRouteId } from '@/hooks/useRouteId';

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
