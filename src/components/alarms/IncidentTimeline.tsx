import Building from 'lucide-react-native/icons/building';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Inbox from 'lucide-react-native/icons/inbox';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { useCalendar } from '@/hooks/useCalendar';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { getEventAppearance } from './eventAppearance';

export function IncidentTimeline({ incident }: { incident: SecurityEventResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isPanic = incident.type === 'panic' && incident.source === 'app';
  const steps = [
    {
      at: incident.at,
      icon: getEventAppearance(incident).icon,
      title: t(isPanic ? 'alarms.incident.pressed' : 'alarms.incident.reported'),
      name: incident.actorName,
    },
    { at: isPanic ? incident.receivedAt : null, icon: Inbox, title: t('alarms.incident.received') },
    { at: incident.repeatedAt, icon: Repeat, title: t('alarms.incident.repeated') },
    { at: incident.forwardedAt, icon: Building, title: t('alarms.incident.forwarded') },
    {
      at: incident.acknowledgedAt,
      icon: Footprints,
      title: t('alarms.incident.acknowledged'),
      name: incident.acknowledgedByName,
    },
    { at: incident.falseAlarmAt, icon: Flag, title: t('alarms.falseAlarm.reported') },
    {
      at: incident.resolvedAt,
      icon: Check,
      title: t('alarms.incident.resolved'),
      name: incident.resolvedByName,
    },
  ]
    .flatMap(({ at, ...step }) => (at ? [{ ...step, at }] : []))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  return (
    <RowGroup label={t('alarms.incident.timeline')}>
      {steps.map(({ at, icon, title, name }) => (
        <Row
          key={title}
          icon={icon}
          title={title}
          meta={joinMeta(name, calendar.formatDateTime(at))}
        />
      ))}
    </RowGroup>
  );
}
