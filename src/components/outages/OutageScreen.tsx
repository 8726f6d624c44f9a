import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useOutage } from '@/hooks/outages/useOutages';
import { useRouteId } from '@/hooks/useRouteId';

import { OutageDetail } from './OutageDetail';

export function OutageScreen() {
  const { t } = useTranslation();
  const query = useOutage(useRouteId());
  return (
    <QueryScreen title={t('outages.title')} query={query}>
      {(outage) => <OutageDetail outage={outage} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
