import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { useMarkNotificationRead } from '@/hooks/notifications/useNotifications';
import { useCalendar } from '@/hooks/useCalendar';
import type { NotificationResponse } from '@/http/generated/api.schemas';

import { CATEGORY_ICONS } from './categoryIcons';

export function NotificationRow({ notification }: { notification: NotificationResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const markRead = useMarkNotificationRead();

  function openRecord(): void {
    markRead.mutate(notification.id);
    router.navigate(notification.path);
  }

  return (
    <Row
      icon={CATEGORY_ICONS[notification.category]}
      tone={notification.category === 'security' ? 'danger' : 'neutral'}
      title={notification.title}
      titleLines={2}
      meta={notification.body}
      metaLines={2}
      onPress={openRecord}
      trailing={
        <View className="items-end gap-1 self-start">
          <Text variant="meta" color="muted">
            {calendar.formatTime(notification.createdAt)}
          </Text>
          {!notification.isRead && (
            <View
              role="img"
              aria-label={t('notifications.unread')}
              className="size-2.5 rounded-full bg-accent"
            />
          )}
        </View>
      }
    />
  );
}
