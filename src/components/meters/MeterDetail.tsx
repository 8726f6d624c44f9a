import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Card } from '@/components/ui/content/Card';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useCanEditMeters, useMeterReadings } from '@/hooks/meters/useMeters';
import { useIsOffice } from '@/hooks/useSession';
import type { MeterResponse } from '@/http/generated/api.schemas';
import { invalidateResources } from '@/http/queryClient';

import { ConsumptionChart } from './ConsumptionChart';
import { MeterMenuButton } from './MeterMenuButton';
import { MeterRow } from './MeterRow';
import { MeterValues } from './MeterValues';
import { ReadingRow } from './ReadingRow';

export function MeterDetail({ meter }: { meter: MeterResponse }) {
  const { t } = useTranslation();
  const canEdit = useCanEditMeters();
  const isOffice = useIsOffice();
  const readings = useMeterReadings(meter.id);
  return (
    <StackScreen
      title={t('meters.meter.title')}
      action={canEdit && <MeterMenuButton meter={meter} />}
      footer={
        (meter.isDue || isOffice) && (
          <Button
            label={t(meter.isDue ? 'meters.reading.submit' : 'meters.reading.add')}
            requiresNetwork
            onPress={() => router.push(`/meters/${meter.id}/readings/new`)}
          />
        )
      }
    >
      <PagedList
        query={readings}
        renderItem={(reading) => <ReadingRow meter={meter} reading={reading} />}
        getSectionLabel={() => t('meters.history.title')}
        onRefresh={() => invalidateResources(['meters'])}
        header={
          <Card className="p-0 pt-1">
            <MeterRow meter={meter} />
            <View className="gap-4 px-4 pb-4">
              <MeterValues meter={meter} />
              <ConsumptionChart utility={meter.utility} readings={readings.data ?? []} />
            </View>
          </Card>
        }
        empty={
          <EmptyState
            icon={Gauge}
            title={t('meters.history.emptyTitle')}
            message={t('meters.history.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
