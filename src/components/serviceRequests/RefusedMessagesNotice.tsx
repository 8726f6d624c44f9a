import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/states/Notice';
import { useRefusedMessages } from '@/hooks/serviceRequests/useChat';

/** Opens the chat of the oldest queued message that the server refused. */
export function RefusedMessagesNotice() {
  const { t } = useTranslation();
  const items = useRefusedMessages();
  const [oldestItem] = items;
  if (!oldestItem) {
    return null;
  }
  return (
    <Notice
      icon={CircleAlert}
      tone="danger"
      title={t('serviceRequests.chat.refused', { count: items.length })}
      message={oldestItem.failureMessage ?? ''}
      onPress={() => router.push(`/requests/${oldestItem.payload.requestId}`)}
    />
  );
}
