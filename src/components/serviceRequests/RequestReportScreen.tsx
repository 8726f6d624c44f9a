import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { MonthStepper } from '@/components/ui/actions/MonthStepper';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';
import { useShareExport } from '@/hooks/files/useShareExport';
import { useRequestReport } from '@/hooks/serviceRequests/useRequests';
import { useCalendar } from '@/hooks/useCalendar';
import { MONTH_FORMAT } from '@/utils/dates';

import { RequestReport } from './RequestReport';

export function RequestReportScreen() {
  const { t } = useTranslation();
  const currentPeriod = useCalendar().getMoment().format(MONTH_FORMAT);
  const [period, setPeriod] = useState(currentPeriod);
  const query = useRequestReport(period);
  const shareExport = useShareExport();

  return (
    <StackScreen
      title={t('serviceRequests.report.title')}
      action={
        <IconButton
          requiresNetwork
          icon={Share}
          label={t('serviceRequests.report.export')}
          isLoading={shareExport.isPending}
          onPress={() =>
            shareExport.mutate({
              path: '/requests/report/export',
              params: { period },
              name: `requests-${period}`,
              format: 'xlsx',
            })
          }
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <MonthStepper month={period} maxMonth={currentPeriod} onChange={setPeriod} />
        <QueryView
          query={query}
          skeleton={
            <>
              <SkeletonBlock className="h-52 rounded-2xl" />
              <RowsSkeleton />
            </>
          }
        >
          {(report) =>
            report.total.receivedCount > 0 ? (
              <RequestReport report={report} />
            ) : (
              <EmptyState
                icon={ChartColumn}
                title={t('serviceRequests.report.emptyTitle')}
                message={t('serviceRequests.report.emptyMessage')}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </StackScreen>
  );
}
