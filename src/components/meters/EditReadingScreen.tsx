import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useMeter, useMeterReadings } from '@/hooks/meters/useMeters';
import { useRouteId } from '@/hooks/useRouteId';

import { ReadingForm } from './ReadingForm';

/** Takes the reading from the loaded pages of the meter's history, from which it is opened. */
export function EditReadingScreen() {
  const { t } = useTranslation();
  const meterId = useRouteId();
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  const meterQuery = useMeter(meterId);
  const readingsQuery = useMeterReadings(meterId);
  const reading = readingsQuery.data?.find(({ id }) => id === readingId);
  const title = t('meters.reading.correct');

  return (
    <QueryScreen title={title} query={meterQuery}>
      {(meter) => (
        <QueryScreen title={title} query={readingsQuery}>
          {() =>
            reading ? (
              <ReadingForm meter={meter} reading={reading} />
            ) : (
              <Redirect href={`/meters/${meterId}`} />
            )
          }
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
