import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar } from '@/components/ui/actions/ChipBar';
import { Card } from '@/components/ui/content/Card';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';
import { useReports } from '@/hooks/moderation/useReports';
import type { ReportStatus } from '@/http/generated/api.schemas';

import { ReportCard } from './ReportCard';

const STATUSES: ReportStatus[] = ['open', 'hidden', 'dismissed'];

export function ReportsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportStatus>('open');
  const reports = useReports(status);
  return (
    <StackScreen title={t('moderation.queue.title')}>
      <PagedList
        query={reports}
        layout="cards"
        renderItem={(report) => <ReportCard report={report} />}
        header={
          <ChipBar
            value={status}
            onChange={setStatus}
            options={STATUSES.map((value) => ({
              value,
              label: t(`moderation.queue.filters.${value}`),
            }))}
          />
        }
        skeleton={
          <Card className="gap-3">
            <SkeletonBlock className="h-6 w-36 rounded-full" />
            <SkeletonBlock className="h-24 rounded-xl" />
            <SkeletonBlock className="w-1/2" />
            <SkeletonBlock className="h-11 rounded-xl" />
          </Card>
        }
        empty={
          <EmptyState
            icon={Flag}
            title={t(`moderation.queue.empty.${status}`)}
            message={t('moderation.queue.empty.message')}
          />
        }
      />
    </StackScreen>
  );
}
