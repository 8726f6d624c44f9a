import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { ActiveIncidentBanner } from '@/components/alarms/ActiveIncidentBanner';
import { WaitingVisitors } from '@/components/entryRequests/WaitingVisitors';
import { QuickPassButtons } from '@/components/passes/QuickPassButtons';
import { Feed } from '@/components/posts/Feed';
import { IconButton } from '@/components/ui/actions/IconButton';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useHome } from '@/hooks/home/useHome';
import { useIsManager } from '@/hooks/useSession';

import { Greeting } from './Greeting';
import { HomeSummary } from './HomeSummary';
import { HomeSummaryPlaceholder } from './HomeSummaryPlaceholder';
import { Shortcuts } from './Shortcuts';

export function HomeScreen() {
  const { t } = useTranslation();
  const { data: home, isError, isFetchedAfterMount, refetch } = useHome();
  const unreadCount = home?.unreadNotificationCount ?? 0;
  const inboxLabel =
    unreadCount > 0 ? t('home.inboxUnread', { count: unreadCount }) : t('notifications.title');
  const isManager = useIsManager();
  const shortcuts = <Shortcuts pendingPollCount={home?.pendingPollCount ?? 0} />;

  return (
    <TabScreen
      title={<Greeting />}
      action={
        <IconButton
          icon={Bell}
          label={inboxLabel}
          hasDot={unreadCount > 0}
          onPress={() => router.push('/notifications')}
        />
      }
    >
      <Feed
        unreadCount={home?.unreadPostCount ?? 0}
        summary={
          <>
            <ActiveIncidentBanner
              incident={home?.alarm.activeIncident}
              isOutdated={isError || !isFetchedAfterMount || undefined}
            />
            <WaitingVisitors />
            {isManager && shortcuts}
            {home ? (
              <HomeSummary home={home} />
            ) : (
              <HomeSummaryPlaceholder hasFailed={isError} onRetry={refetch} />
            )}
            {!isManager && shortcuts}
            {!isManager && <QuickPassButtons />}
          </>
        }
      />
    </TabScreen>
  );
}
