import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { showErrorToast } from '@/services/i18n';
import type { UnsentPanic } from '@/services/queue/unsentPanic';

import { confirmFalseAlarm } from './confirmFalseAlarm';
import { IncidentProgressCard } from './IncidentProgressCard';

export function UnsentPanicCard({ panic: { item, isFalseAlarm } }: { panic: UnsentPanic }) {
  const { t } = useTranslation();
  const queue = useOfflineQueue();
  const falseAlarmNote = isFalseAlarm ? t('alarms.falseAlarm.queued') : undefined;

  function enqueueFalseAlarm(): void {
    queue
      .enqueueItem('falseAlarm', { panicClientId: item.clientId, panic: item.payload })
      .catch(showErrorToast);
  }

  return (
    <IncidentProgressCard
      type="panic"
      at={item.payload.pressedAt}
      step="queued"
      note={item.failureMessage ?? falseAlarmNote}
    >
      {!!item.failureMessage && (
        <Button
          label={t('common.retry')}
          variant="outline"
          isCompact
          onPress={() => void queue.retryItem(item).catch(showErrorToast)}
        />
      )}
      {!item.failureMessage && !isFalseAlarm && (
        <Button
          label={t('alarms.falseAlarm.action')}
          variant="outline"
          isCompact
          onPress={() => confirmFalseAlarm({ onConfirm: enqueueFalseAlarm })}
        />
      )}
    </IncidentProgressCard>
  );
}
