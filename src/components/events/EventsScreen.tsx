import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar } from '@/components/ui/actions/ChipBar';
import { IconButton } from '@/components/ui/actions/IconButton';
import { SegmentedControl } from '@/components/ui/actions/SegmentedControl';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useEvents } from '@/hooks/events/useEvents';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsManager } from '@/hooks/useSession';
import type { EventCategory, EventPeriod } from '@/http/generated/api.schemas';

import { EventCard } from './EventCard';
import { EVENT_CATEGORIES } from './eventCategories';
import { EventsSkeleton } from './EventsSkeleton';

const PERIODS: EventPeriod[] = ['upcoming', 'past'];
const CREATE_ACTION = {
  icon: Plus,
  requiresNetwork: true,
  onPress: () => router.push('/events/new'),
};

export function EventsScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isManager = useIsManager();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const [category, setCategory] = useState<EventCategory>();
  const events = useEvents(period, category);

  return (
    <StackScreen
      title={t('events.listTitle')}
      action={isManager && <IconButton {...CREATE_ACTION} label={t('events.create')} />}
    >
      <PagedList
        query={events}
        layout="cards"
        renderItem={(event) => <EventCard event={event} />}
        skeleton={<EventsSkeleton />}
        getSectionLabel={(event) => calendar.formatMonth(event.startsAt)}
        header={
          <>
            <SegmentedControl
              value={period}
              onChange={setPeriod}
              options={PERIODS.map((value) => ({ value, label: t(`events.periods.${value}`) }))}
            />
            <ChipBar
              value={category}
              onChange={setCategory}
              options={[
                { value: undefined, label: t('common.all') },
                ...EVENT_CATEGORIES.map((value) => ({
                  value,
                  label: t(`events.filters.${value}`),
                })),
              ]}
            />
          </>
        }
        empty={
          <EmptyState
            icon={PartyPopper}
            title={t(`events.empty.${category ? 'category' : period}`)}
            message={t('events.empty.message')}
            action={isManager && { ...CREATE_ACTION, label: t('events.empty.action') }}
          />
        }
      />
    </StackScreen>
  );
}
