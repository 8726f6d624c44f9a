import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { SegmentedControl } from '@/components/ui/actions/SegmentedControl';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { getOutageStatus } from '@/domain/outages/outageStatus';
import { useOutages } from '@/hooks/outages/useOutages';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import { useIsManager } from '@/hooks/useSession';
import type { OutagePeriod, OutageResponse } from '@/http/generated/api.schemas';

import { OutageRow } from './OutageRow';

const PERIODS: OutagePeriod[] = ['active', 'past'];
const CREATE_ACTION = {
  icon: Plus,
  requiresNetwork: true,
  onPress: () => router.push('/outages/new'),
};

export function OutagesScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const now = useNow();
  const isManager = useIsManager();
  const [period, setPeriod] = useState<OutagePeriod>('active');
  const outages = useOutages(period);

  function getSectionLabel(outage: OutageResponse): string {
    return period === 'past'
      ? calendar.formatMonth(outage.startsAt)
      : t(`outages.statuses.${getOutageStatus(outage, now)}`);
  }

  return (
    <StackScreen
      title={t('outages.listTitle')}
      action={isManager && <IconButton {...CREATE_ACTION} label={t('outages.create')} />}
    >
      <PagedList
        query={outages}
        renderItem={(outage) => <OutageRow outage={outage} now={now} />}
        getSectionLabel={getSectionLabel}
        header={
          <SegmentedControl
            value={period}
            onChange={setPeriod}
            options={PERIODS.map((value) => ({ value, label: t(`outages.periods.${value}`) }))}
          />
        }
        empty={
          <EmptyState
            icon={Zap}
            title={t(`outages.empty.${period}`)}
            message={t('outages.empty.message')}
            action={isManager && { ...CREATE_ACTION, label: t('outages.empty.action') }}
          />
        }
      />
    </StackScreen>
  );
}
