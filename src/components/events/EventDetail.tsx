import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Badge } from '@/components/ui/content/Badge';
import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { Notice } from '@/components/ui/states/Notice';
import { getEventStatus, isEventActive, isReminderPending } from '@/domain/events/eventStatus';
import { useUpdateAttendance } from '@/hooks/events/useEvents';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import { useIsManager } from '@/hooks/useSession';
import type { EventDetailResponse } from '@/http/generated/api.schemas';

import { EventBadge } from './EventBadge';
import { EventBanner } from './EventBanner';
import { EventMenuButton } from './EventMenuButton';
import { formatAttendance, formatWeekday } from './formatEvent';

interface EventDetailProps {
  event: EventDetailResponse;
  onRefresh: () => Promise<unknown>;
}

export function EventDetail({ event, onRefresh }: EventDetailProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const now = useNow();
  const isManager = useIsManager();
  const updateAttendance = useUpdateAttendance(event.id);
  const status = getEventStatus(event, now);
  const isActive = isEventActive(status);

  return (
    <StackScreen
      title={t('events.title')}
      action={isManager && isActive && <EventMenuButton eventId={event.id} />}
      footer={
        isActive && (
          <Button
            label={t(event.isGoing ? 'events.decline' : 'events.attend')}
            variant={event.isGoing ? 'outline' : 'primary'}
            icon={event.isGoing ? undefined : Check}
            requiresNetwork
            isLoading={updateAttendance.isPending}
            onPress={() => updateAttendance.mutate(!event.isGoing)}
          />
        )
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <EventBanner category={event.category} />
        <View className="flex-row flex-wrap gap-2">
          <EventBadge status={status} isGoing={event.isGoing} />
          <Badge label={t(`events.categories.${event.category}`)} />
        </View>
        <Text role="heading" selectable variant="title" className="text-[26px] leading-[32px]">
          {event.title}
        </Text>
        <RowGroup>
          <Row
            icon={CalendarDays}
            title={calendar.formatRange(event.startsAt, event.endsAt)}
            meta={formatWeekday(calendar, event)}
          />
          <Row icon={MapPin} title={event.place} />
          <Row
            icon={Users}
            title={formatAttendance(t, event) ?? t('events.noAttendees')}
            meta={event.isGoing ? t('events.includingYou') : null}
          />
        </RowGroup>
        {event.isGoing && isReminderPending(event, now) && (
          <Notice icon={Bell} message={t('events.reminder')} />
        )}
        {!!event.description && (
          <>
            <SectionLabel label={t('events.about')} />
            <Text selectable className="text-[16px] leading-[24px]">
              {event.description}
            </Text>
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
