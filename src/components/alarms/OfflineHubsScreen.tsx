import { router } from 'expo-router';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useOfflineHubs } from '@/hooks/alarms/useIncidents';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import { joinMeta } from '@/utils/text';

import { ResolutionSheet } from './ResolutionSheet';

export function OfflineHubsScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isGuard = useUser().role === 'guard';
  const query = useOfflineHubs();
  const [isResolving, setIsResolving] = useState(false);
  const hasHubs = !!query.data?.length;
  const hasUnresolvedHubs = !!query.data?.some((incident) => !incident.resolved);

  return (
    <StackScreen
      title={t('alarms.offlineHubs.title')}
      footer={
        isGuard &&
        hasUnresolvedHubs && (
          <Button
            label={t('alarms.offlineHubs.resolveAll')}
            requiresNetwork
            onPress={() => setIsResolving(true)}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={hasHubs && <Text color="muted">{t('alarms.offlineHubs.explanation')}</Text>}
        renderItem={(incident) => (
          <Row
            icon={WifiOff}
            tone="warning"
            title={t('common.house', { number: incident.houseNumber })}
            meta={joinMeta(
              calendar.formatDateTime(incident.at),
              incident.resolved && t('alarms.offlineHubs.stillOffline'),
            )}
            onPress={() => router.push(`/incidents/${incident.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon={Wifi}
            title={t('alarms.offlineHubs.emptyTitle')}
            message={t('alarms.offlineHubs.emptyMessage')}
          />
        }
      />
      {isResolving && <ResolutionSheet onClose={() => setIsResolving(false)} />}
    </StackScreen>
  );
}
