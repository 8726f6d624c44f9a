import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useMeter } from '@/hooks/meters/useMeters';
import { useRouteId } from '@/hooks/useRouteId';

import { ReadingForm } from './ReadingForm';

export function NewReadingScreen() {
  const { t } = useTranslation();
  const query = useMeter(useRouteId());
  return (
    <QueryScreen title={t('meters.reading.submit')} query={query}>
      {(meter) => <ReadingForm meter={meter} />}
    </QueryScreen>
  );
}
