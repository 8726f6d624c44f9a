import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { Notice } from '@/components/ui/states/Notice';
import { useCanEditMeters, useMeters } from '@/hooks/meters/useMeters';
import { useCalendar } from '@/hooks/useCalendar';

import { MeterCard } from './MeterCard';
import { MetersSkeleton } from './MetersSkeleton';

/** A manager passes `houseId`; a household sees its own house. */
export function HouseMetersScreen({ houseId }: { houseId?: string }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const canEdit = useCanEditMeters();
  const query = useMeters(houseId);
  const meters = query.data ?? [];
  const houseNumber = houseId && meters[0]?.houseNumber;
  const dueCount = meters.filter((meter) => meter.isDue).length;
  const month = calendar.formatMonth(calendar.getDay());
  const createAction = {
    label: t('meters.meter.create'),
    icon: Plus,
    requiresNetwork: true,
    onPress: () => router.push({ pathname: '/meters/new', params: { houseId } }),
  };

  return (
    <StackScreen
      title={houseNumber ? t('meters.houseTitle', { number: houseNumber }) : t('meters.title')}
      action={canEdit && <IconButton {...createAction} />}
    >
      <PagedList
        query={query}
        layout="cards"
        renderItem={(meter) => <MeterCard meter={meter} />}
        skeleton={<MetersSkeleton />}
        header={
          meters.some((meter) => meter.active) &&
          (dueCount > 0 ? (
            <Notice
              icon={CalendarClock}
              tone="warning"
              message={t('meters.dueTitle', { month, count: dueCount })}
            />
          ) : (
            <Notice
              icon={CircleCheck}
              tone="success"
              message={t('meters.allSubmitted', { month })}
            />
          ))
        }
        empty={
          <EmptyState
            icon={Gauge}
            title={t('meters.empty.title')}
            message={t(canEdit ? 'meters.empty.message' : 'meters.empty.residentMessage')}
            action={canEdit && createAction}
          />
        }
      />
    </StackScreen>
  );
}
