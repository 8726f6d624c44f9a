import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useMeter } from '@/hooks/meters/useMeters';
import { useRouteId } from '@/hooks/useRouteId';

import { MeterDetail } from './MeterDetail';

export function MeterScreen() {
  const { t } = useTranslation();
  const query = useMeter(useRouteId());
  return (
    <QueryScreen title={t('meters.meter.title')} query={query}>
      {(meter) => <MeterDetail meter={meter} />}
    </QueryScreen>
  );
}
