import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { useRemoveQueuedAttachment } from '@/hooks/serviceRequests/useChat';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { showErrorToast } from '@/services/i18n';
import type { QueueItem } from '@/services/queue/types';
import { useIsOffline } from '@/stores/useConnectionStore';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';

import { MessageBubble } from './MessageBubble';

export function QueuedMessage({ item }: { item: QueueItem<'message'> }) {
  const { t } = useTranslation();
  const queue = useOfflineQueue();
  const isOffline = useIsOffline();
  const removeAttachment = useRemoveQueuedAttachment();
  const { text, attachments, isInternal } = item.payload;
  const canRemoveFile = attachments.length > (text ? 0 : 1);
  const hasFailed = item.failureMessage !== null;
  const color = hasFailed ? 'danger' : 'muted';

  function confirmDiscard(): void {
    showConfirmation({
      title: t('serviceRequests.chat.discardTitle'),
      message: t('serviceRequests.chat.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => queue.removeItem(item).catch(showErrorToast),
    });
  }

  function openRemovalMenu(): void {
    showMenu(
      t('serviceRequests.chat.removeFileTitle'),
      attachments.map((attachment) => ({
        label: attachment.name,
        isDestructive: true,
        onPress: () => void removeAttachment(item, attachment).catch(showErrorToast),
      })),
    );
  }

  return (
    <MessageBubble isOwn text={text} attachments={attachments} isInternal={isInternal}>
      <View aria-live="polite" className="flex-row items-center gap-1 px-1">
        <Icon icon={hasFailed ? CircleAlert : Clock} size={13} color={color} />
        <Text variant="meta" color={color} className="shrink text-[12px] leading-[16px]">
          {hasFailed
            ? t('serviceRequests.chat.failed', { reason: item.failureMessage })
            : t(isOffline ? 'serviceRequests.chat.waiting' : 'serviceRequests.chat.sending')}
        </Text>
      </View>
      {hasFailed && (
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button
            isCompact
            variant="plain"
            label={t('serviceRequests.chat.discard')}
            onPress={confirmDiscard}
          />
          {canRemoveFile && (
            <Button
              isCompact
              variant="secondary"
              label={t('serviceRequests.chat.removeFile')}
              onPress={openRemovalMenu}
            />
          )}
          <Button
            isCompact
            variant="secondary"
            label={t('common.retry')}
            onPress={() => queue.retryItem(item).catch(showErrorToast)}
          />
        </View>
      )}
    </MessageBubble>
  );
}
