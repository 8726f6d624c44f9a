import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Construction from 'lucide-react-native/icons/construction';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { ChipBar } from '@/components/ui/actions/ChipBar';
import { IconButton } from '@/components/ui/actions/IconButton';
import { DayPicker } from '@/components/ui/fields/DayPicker';
import { PagedList } from '@/components/ui/lists/PagedList';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useBookings } from '@/hooks/bookings/useBookings';
import { useFacilities } from '@/hooks/bookings/useFacilities';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import type { BookingResponse } from '@/http/generated/api.schemas';
import { invalidateResources } from '@/http/queryClient';

import { CancelBookingSheet } from './CancelBookingSheet';
import { DayStrip } from './DayStrip';
import { NoFacilitiesState } from './NoFacilitiesState';
import { ScheduleRow } from './ScheduleRow';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const today = useCalendar().getDay(useNow());
  const [chosenDay, setChosenDay] = useState<string>();
  const [facilityId, setFacilityId] = useState<string>();
  const [bookingToCancel, setBookingToCancel] = useState<BookingResponse>();
  const day = chosenDay ?? today;
  const facilities = useFacilities().data;
  const bookings = useBookings({ date: day, facilityId });
  const hasNoFacilities = facilities?.length === 0;

  return (
    <TabScreen
      title={t('common.tabs.bookings')}
      action={
        <IconButton
          icon={SlidersHorizontal}
          label={t('bookings.facilities.title')}
          onPress={() => router.push('/facilities')}
        />
      }
    >
      <PagedList
        query={bookings}
        onRefresh={() => invalidateResources(['bookings'])}
        renderItem={(booking) => (
          <ScheduleRow booking={booking} day={day} onCancel={() => setBookingToCancel(booking)} />
        )}
        header={
          !hasNoFacilities && (
            <>
              <ChipBar
                value={facilityId}
                onChange={setFacilityId}
                options={[
                  { value: undefined, label: t('common.all') },
                  ...(facilities ?? []).map(({ id, name }) => ({ value: id, label: name })),
                ]}
              />
              <DayStrip firstDay={today} selectedDay={day} onSelect={setChosenDay} />
              <View className="flex-row flex-wrap gap-2">
                <View className="min-w-36 flex-[4]">
                  <DayPicker label={t('bookings.day')} day={day} onChange={setChosenDay} />
                </View>
                <Button
                  label={t('bookings.block.create')}
                  icon={Construction}
                  variant="secondary"
                  isCompact
                  isDisabled={day < today}
                  className="grow"
                  requiresNetwork
                  onPress={() =>
                    router.push({
                      pathname: '/maintenance-blocks/new',
                      params: { day, facilityId },
                    })
                  }
                />
              </View>
            </>
          )
        }
        empty={
          hasNoFacilities ? (
            <NoFacilitiesState />
          ) : (
            <EmptyState
              icon={CalendarDays}
              title={t('bookings.schedule.emptyTitle')}
              message={t('bookings.schedule.emptyMessage')}
            />
          )
        }
      />
      {bookingToCancel && (
        <CancelBookingSheet
          booking={bookingToCancel}
          onClose={() => setBookingToCancel(undefined)}
        />
      )}
    </TabScreen>
  );
}
