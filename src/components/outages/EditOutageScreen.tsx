import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useOutage } from '@/hooks/outages/useOutages';
import { useRouteId } from '@/hooks/useRouteId';

import { OutageFormScreen } from './OutageFormScreen';

export function EditOutageScreen() {
  const { t } = useTranslation();
  const query = useOutage(useRouteId());
  return (
    <QueryScreen title={t('outages.edit')} query={query}>
      {(outage) => <OutageFormScreen outage={outage} />}
    </QueryScreen>
  );
}
