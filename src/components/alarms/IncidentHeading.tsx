import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import { Card } from '@/components/ui/content/Card';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { CompanyBadge } from './CompanyBadge';
import {
  formatIncidentTitle,
  formatZone,
  getEventAppearance,
  STATUS_TONES,
} from './eventAppearance';

export function IncidentHeading({ incident }: { incident: SecurityEventResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <Card className="items-center py-5">
      <IconTile {...getEventAppearance(incident)} isLarge />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {formatIncidentTitle(incident)}
      </Text>
      <Text variant="meta" color="muted">
        {joinMeta(formatZone(incident), calendar.formatDateTime(incident.at))}
      </Text>
      <View className="mt-3 flex-row flex-wrap justify-center gap-2">
        <Badge
          tone={STATUS_TONES[incident.status]}
          label={t(`alarms.statuses.${incident.status}`)}
        />
        <CompanyBadge status={incident.companyStatus} />
        {!!incident.falseAlarmAt && (
          <Badge tone="warning" label={t('alarms.falseAlarm.reported')} />
        )}
      </View>
    </Card>
  );
}
