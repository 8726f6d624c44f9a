import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import {
  formatEventName,
  formatIncidentTitle,
  formatZone,
  getEventAppearance,
} from './eventAppearance';

export function SecurityEventRow({ event }: { event: SecurityEventResponse }) {
  const { t } = useTranslation();
  const time = useCalendar().formatDateTime(event.at);
  const isHouseholdMember = !!useUser().houseId;
  const { icon, tone } = getEventAppearance(event);

  if (event.mode) {
    const isNight = event.mode === 'night';
    return (
      <Row
        icon={isNight ? Moon : icon}
        title={t(isNight ? 'alarms.modes.night' : `alarms.types.${event.type}`)}
        meta={joinMeta(event.actorName ?? t('alarms.viaHub'), time)}
      />
    );
  }
  return (
    <Row
      icon={icon}
      tone={tone}
      title={isHouseholdMember ? formatEventName(event) : formatIncidentTitle(event)}
      meta={joinMeta(
        event.actorName,
        formatZone(event),
        time,
        isHouseholdMember && event.resolved && t('alarms.statuses.resolved'),
      )}
      onPress={() => router.push(`/incidents/${event.id}`)}
    />
  );
}
