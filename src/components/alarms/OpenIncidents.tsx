import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/content/Card';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { Skeleton } from '@/components/ui/states/Skeleton';
import { useFreshness } from '@/hooks/alarms/useFreshness';
import { useOpenIncidents } from '@/hooks/alarms/useIncidents';
import { useCalendar } from '@/hooks/useCalendar';

import { DisconnectedNotice } from './DisconnectedNotice';
import { IncidentCard } from './IncidentCard';

export function OpenIncidents() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const query = useOpenIncidents();
  const freshness = useFreshness(query);
  const { items = [], offlineHubs } = query.data ?? {};

  return (
    <>
      <DisconnectedNotice />
      {items.map((incident) => (
        <IncidentCard key={incident.id} incident={incident} />
      ))}
      {items.length === 0 && freshness === 'checking' && (
        <Skeleton>
          <RowsSkeleton rowCount={2} />
        </Skeleton>
      )}
      {items.length === 0 && freshness === 'live' && (
        <Card className="items-center py-6">
          <IconTile icon={ShieldCheck} tone="success" isLarge />
          <Text variant="heading" className="mt-3 text-center">
            {t('alarms.desk.quietTitle')}
          </Text>
          <Text variant="meta" color="muted" className="text-center">
            {t('alarms.desk.quietMessage')}
          </Text>
        </Card>
      )}
      {offlineHubs && (
        <RowGroup>
          <Row
            icon={WifiOff}
            tone="warning"
            title={t('alarms.offlineHubs.count', { count: offlineHubs.count })}
            meta={t('alarms.offlineHubs.since', {
              time: calendar.formatDateTime(offlineHubs.since),
            })}
            onPress={() => router.push('/incidents/offline-hubs')}
          />
        </RowGroup>
      )}
    </>
  );
}
