import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Card } from '@/components/ui/content/Card';
import type { MeterResponse } from '@/http/generated/api.schemas';

import { MeterRow } from './MeterRow';
import { MeterValues } from './MeterValues';

export function MeterCard({ meter }: { meter: MeterResponse }) {
  const { t } = useTranslation();
  return (
    <Card className="p-0 pt-1">
      <MeterRow meter={meter} onPress={() => router.push(`/meters/${meter.id}`)} />
      <View className="gap-3 px-4 pb-4">
        <MeterValues meter={meter} />
        {meter.isDue && (
          <Button
            label={t('meters.reading.submit')}
            isCompact
            requiresNetwork
            onPress={() => router.push(`/meters/${meter.id}/readings/new`)}
          />
        )}
      </View>
    </Card>
  );
}
