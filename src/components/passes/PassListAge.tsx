import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/Text';
import { useActivePasses } from '@/hooks/passes/usePasses';
import { usePassText } from '@/hooks/passes/usePassText';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import { useIsOffline } from '@/stores/useConnectionStore';

// A list older than this shows its absolute update time instead of a relative one.
const MAX_RELATIVE_AGE_MS = 12 * 60 * 60 * 1000;

export function PassListAge() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { formatInstant } = usePassText();
  const { data, dataUpdatedAt, isError } = useActivePasses();
  const isOutdated = useIsOffline() || isError;
  const isRecent = useNow() - dataUpdatedAt < MAX_RELATIVE_AGE_MS;
  const age = isRecent ? calendar.formatAge(dataUpdatedAt) : formatInstant(dataUpdatedAt);
  return (
    <Text variant="meta" color={isOutdated ? 'warning' : 'muted'}>
      {data ? t('passes.gate.listAge', { age }) : t('passes.missing.noList.title')}
    </Text>
  );
}
