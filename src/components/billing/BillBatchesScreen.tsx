import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useBillBatches } from '@/hooks/billing/useBillBatches';
import { useCalendar } from '@/hooks/useCalendar';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

import { BATCH_TILES } from './batchAppearance';

export function BillBatchesScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <StackScreen title={t('billing.batch.listTitle')}>
      <PagedList
        query={useBillBatches()}
        renderItem={(batch) => (
          <Row
            {...BATCH_TILES[batch.source]}
            title={calendar.formatMonth(batch.period)}
            meta={joinMeta(
              t(`billing.batch.sources.${batch.source}`),
              calendar.formatDate(batch.createdAt),
            )}
            value={batch.undoneAt ? undefined : formatMoney(batch.amount)}
            trailing={batch.undoneAt ? <Badge label={t('billing.batch.undone')} /> : undefined}
            onPress={() => router.push(`/bills/batches/${batch.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon={Calculator}
            title={t('billing.batch.emptyTitle')}
            message={t('billing.batch.emptyMessage')}
            action={{ label: t('billing.run.title'), onPress: () => router.push('/bills/run') }}
          />
        }
      />
    </StackScreen>
  );
}
