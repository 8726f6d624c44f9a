import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import type { GateRecord } from '@/domain/passes/gateRecords';
import { usePassText } from '@/hooks/passes/usePassText';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import { useOfflineQueue, useQueueItems } from '@/hooks/useOfflineQueue';
import { showErrorToast } from '@/services/i18n';
import type { QueueItem } from '@/services/queue/types';
import { useIsOffline } from '@/stores/useConnectionStore';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';
import { joinMeta } from '@/utils/text';

import { formatPlate } from './passAppearance';

// Online, a record is usually sent within this time, and would only flash on the screen.
const SENDING_DELAY_MS = 3000;

/** The records made on this phone that the server has not acknowledged, newest first. */
export function QueuedEntries() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { getGuestName } = usePassText();
  const queue = useOfflineQueue();
  const isOffline = useIsOffline();
  const now = useNow(SENDING_DELAY_MS);
  const items = useQueueItems('gateRecord')
    .filter(
      ({ createdAt, failureMessage }) =>
        isOffline || failureMessage || now - Date.parse(createdAt) > SENDING_DELAY_MS,
    )
    .reverse();

  function getTitle(record: GateRecord): string {
    if (record.type === 'note') {
      return t('gate.handover.title');
    }
    const isExit =
      record.type === 'exit' ||
      record.type === 'unmatchedExit' ||
      (record.type === 'carEntry' && record.isExit);
    return joinMeta(isExit && t('passes.entries.exit'), getGuestName(record));
  }

  function confirmRemoval(item: QueueItem): void {
    showConfirmation({
      title: t('passes.entries.deleteTitle'),
      message: t('passes.entries.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => void queue.removeItem(item).catch(showErrorToast),
    });
  }

  function showFailureMenu(item: QueueItem<'gateRecord'>): void {
    showMenu(getTitle(item.payload), [
      {
        label: t('common.retry'),
        icon: RefreshCw,
        onPress: () => void queue.retryItem(item).catch(showErrorToast),
      },
      {
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => confirmRemoval(item),
      },
    ]);
  }

  return (
    <RowGroup label={t('passes.entries.queued')}>
      {items.map((item) => {
        const { payload, failureMessage } = item;
        const house = payload.houseNumber && t('common.house', { number: payload.houseNumber });
        return (
          <Row
            key={item.clientId}
            icon={failureMessage ? CloudAlert : CloudUpload}
            tone={failureMessage ? 'danger' : 'warning'}
            title={getTitle(payload)}
            titleLines={2}
            meta={joinMeta(house, formatPlate(payload.plate), failureMessage)}
            metaColor={failureMessage ? 'danger' : 'muted'}
            value={calendar.formatTime(payload.recordedAt)}
            onPress={failureMessage ? () => showFailureMenu(item) : undefined}
          />
        );
      })}
    </RowGroup>
  );
}
