import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useRequest } from '@/hooks/serviceRequests/useRequests';
import { useRouteId } from '@/hooks/useRouteId';

import { ChatSkeleton } from './ChatSkeleton';
import { RequestDetail } from './RequestDetail';

export function RequestScreen() {
  const { t } = useTranslation();
  const query = useRequest(useRouteId());
  return (
    <QueryScreen
      title={t('serviceRequests.request')}
      query={query}
      skeleton={<ChatSkeleton hasSummary />}
    >
      {(request) => <RequestDetail key={request.id} request={request} />}
    </QueryScreen>
  );
}
