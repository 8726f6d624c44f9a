import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/actions/MenuButton';
import { SegmentedControl } from '@/components/ui/actions/SegmentedControl';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { listOpenPeriods } from '@/domain/meters/readings';
import { useMeterReport, useMeterSubmissions } from '@/hooks/meters/useMeterReport';
import { useCalendar } from '@/hooks/useCalendar';
import { invalidateResources } from '@/http/queryClient';

import { MeterReportCard } from './MeterReportCard';
import { ReminderRow } from './ReminderRow';
import { SubmissionRow } from './SubmissionRow';

export function MeterReportScreen() {
  const { t } = useTranslation();
  const [currentPeriod] = listOpenPeriods(useCalendar());
  const [period, setPeriod] = useState(currentPeriod);
  const [isMissing, setIsMissing] = useState(true);
  const report = useMeterReport(period).data;
  const submissions = useMeterSubmissions(period, isMissing);
  const createAction = {
    label: t('meters.meter.create'),
    icon: Plus,
    requiresNetwork: true,
    onPress: () => router.push('/meters/new'),
  };
  const menuItems = [
    createAction,
    {
      label: t('meters.import.meters.title'),
      icon: FileUp,
      onPress: () => router.push('/meters/import'),
    },
    {
      label: t('meters.import.readings.title'),
      icon: FileUp,
      onPress: () => router.push({ pathname: '/meters/import-readings', params: { period } }),
    },
  ];

  return (
    <StackScreen
      title={t('meters.title')}
      action={<MenuButton title={t('meters.title')} items={menuItems} isLoading={false} />}
    >
      <PagedList
        query={submissions}
        renderItem={(submission) => <SubmissionRow submission={submission} />}
        onRefresh={() => invalidateResources(['meters'])}
        header={
          <>
            <MeterReportCard
              report={report}
              period={period}
              currentPeriod={currentPeriod}
              onChangePeriod={setPeriod}
            />
            <ReminderRow />
            <SegmentedControl
              value={isMissing}
              onChange={setIsMissing}
              options={[
                { value: true, label: t('meters.report.missing') },
                { value: false, label: t('meters.report.all') },
              ]}
            />
          </>
        }
        empty={
          report?.houseCount === 0 ? (
            <EmptyState
              icon={Gauge}
              title={t('meters.report.noHousesTitle')}
              message={t('meters.report.noHousesMessage')}
              action={createAction}
            />
          ) : (
            <EmptyState
              icon={CircleCheck}
              tone="success"
              title={t('meters.report.noMissingTitle')}
              message={t('meters.report.noMissingMessage')}
            />
          )
        }
      />
    </StackScreen>
  );
}
