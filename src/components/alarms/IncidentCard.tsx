import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Badge } from '@/components/ui/content/Badge';
import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { TONE_COLORS } from '@/constants/theme';
import { useOpenInMembership } from '@/hooks/accounts/useMembershipNavigation';
import { isUnanswered } from '@/hooks/alarms/useIncidents';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useSession';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { CallHouseholdButton } from './CallHouseholdButton';
import { CompanyBadge } from './CompanyBadge';
import { DuressNotice } from './DuressNotice';
import { formatIncidentTitle, formatZone, getEventAppearance } from './eventAppearance';
import { GuardActionButton } from './GuardActionButton';

interface IncidentCardProps {
  incident: SecurityEventResponse;
  /** Called when the card opens the incident's screen. */
  onOpen?: () => void;
}

/** An unresolved incident, for staff. It is red until a guard responds. */
export function IncidentCard({ incident, onOpen }: IncidentCardProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const user = useUser();
  const isGuard = user.role === 'guard';
  const openInMembership = useOpenInMembership();
  const { icon, tone } = getEventAppearance(incident);
  const isUrgent = isUnanswered(incident) && tone === 'danger';
  const metaColor = isUrgent ? 'danger' : 'muted';
  // Re-renders, so that the age stays current.
  useNow();

  function openIncident(): void {
    onOpen?.();
    openInMembership(user.id, `/incidents/${incident.id}`);
  }

  return (
    <Card className={isUrgent ? 'gap-3 border-danger bg-danger-tint' : 'gap-3'}>
      <Touchable onPress={openIncident} className="min-h-11 flex-row items-center gap-3">
        <Icon icon={icon} size={28} color={TONE_COLORS[tone].text} />
        <View className="flex-1">
          <Text variant="heading" color={isUrgent ? 'danger' : 'foreground'}>
            {formatIncidentTitle(incident)}
          </Text>
          <Text variant="meta" color={metaColor}>
            {joinMeta(
              formatZone(incident),
              calendar.formatTime(incident.at),
              calendar.formatAge(incident.at),
            )}
          </Text>
          {!!incident.actorName && (
            <Text variant="meta" color={metaColor} numberOfLines={1}>
              {incident.actorName}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} size={18} color={metaColor} />
      </Touchable>
      <DuressNotice incident={incident} />
      {!!(
        incident.repeatedAt ??
        incident.acknowledgedByName ??
        incident.falseAlarmAt ??
        incident.companyStatus
      ) && (
        <View className="flex-row flex-wrap gap-2">
          <CompanyBadge status={incident.companyStatus} />
          {!!incident.repeatedAt && (
            <Badge
              tone="warning"
              label={joinMeta(
                t('alarms.incident.repeated'),
                calendar.formatTime(incident.repeatedAt),
              )}
            />
          )}
          {!!incident.acknowledgedByName && (
            <Badge
              tone="info"
              label={t('alarms.desk.acknowledgedBy', { name: incident.acknowledgedByName })}
            />
          )}
          {!!incident.falseAlarmAt && (
            <Badge tone="warning" label={t('alarms.falseAlarm.reported')} />
          )}
        </View>
      )}
      {isGuard && (
        <View className="flex-row gap-2">
          <GuardActionButton incident={incident} />
          <CallHouseholdButton incident={incident} />
        </View>
      )}
    </Card>
  );
}
