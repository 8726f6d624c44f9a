import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useEntryRequest } from '@/hooks/entryRequests/useEntryRequests';
import { useRouteId } from '@/hooks/useRouteId';

import { EntryRequestDetail } from './EntryRequestDetail';

export function EntryRequestScreen() {
  const { t } = useTranslation();
  const query = useEntryRequest(useRouteId());
  return (
    <QueryScreen title={t('entryRequests.title')} query={query}>
      {(request) => <EntryRequestDetail request={request} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
