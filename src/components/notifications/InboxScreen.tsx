import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import {
  useMarkAllNotificationsRead,
  useNotifications,
} from '@/hooks/notifications/useNotifications';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';

import { NotificationRow } from './NotificationRow';

export function InboxScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isGuard = useUser().role === 'guard';
  const notifications = useNotifications();
  const markAllRead = useMarkAllNotificationsRead();

  return (
    <StackScreen
      title={t('notifications.title')}
      action={
        !!notifications.data?.length && (
          <IconButton
            icon={CheckCheck}
            label={t('notifications.markAllRead')}
            requiresNetwork
            isLoading={markAllRead.isPending}
            onPress={markAllRead.mutate}
          />
        )
      }
    >
      <PagedList
        query={notifications}
        getSectionLabel={(notification) => calendar.formatDay(notification.createdAt)}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty.title')}
            message={t(
              isGuard ? 'notifications.empty.guardMessage' : 'notifications.empty.message',
            )}
          />
        }
      />
    </StackScreen>
  );
}
