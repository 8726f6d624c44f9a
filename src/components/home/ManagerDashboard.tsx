import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/states/Notice';
import { useDispatchSummary } from '@/hooks/home/useHome';
import type { HomeResponse } from '@/http/generated/api.schemas';

import { AttentionCard } from './AttentionCard';
import { CollectionCard } from './CollectionCard';
import { HomeSummaryPlaceholder } from './HomeSummaryPlaceholder';
import { ManagerQueues } from './ManagerQueues';
import { TodayCard } from './TodayCard';

interface ManagerDashboardProps {
  home: HomeResponse;
  /** Leaves out the cards that would be empty in a new town. */
  isSettingUp: boolean;
}

export function ManagerDashboard({ home, isSettingUp }: ManagerDashboardProps) {
  const { t } = useTranslation();
  const { alarm } = home;
  const { data: dispatch, isError, refetch } = useDispatchSummary();
  return (
    <>
      {alarm.openIncidentCount > 0 && (
        <Notice
          icon={Siren}
          tone="danger"
          title={t('home.incidents.title', { count: alarm.openIncidentCount })}
          message={t('home.incidents.message')}
          onPress={() => router.navigate('/security')}
        />
      )}
      {dispatch ? (
        <AttentionCard dispatch={dispatch} />
      ) : (
        <HomeSummaryPlaceholder hasFailed={isError} onRetry={refetch} />
      )}
      {home.setup?.hasBills && <CollectionCard />}
      {dispatch && (!isSettingUp || dispatch.todayCount > 0) && <TodayCard dispatch={dispatch} />}
      <ManagerQueues home={home} dispatch={dispatch} hidesEmptyState={isSettingUp || !dispatch} />
    </>
  );
}
