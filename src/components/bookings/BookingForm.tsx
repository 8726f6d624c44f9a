import { ChipBar } from '@/components/ui/actions/ChipBar';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { QueryView } from '@/components/ui/states/QueryView';
import { useSlotSelection } from '@/hooks/bookings/useSlotSelection';
import { BottomInsetContext } from '@/hooks/useBottomInset';
import { invalidateResources } from '@/http/queryClient';
import { useIsOffline } from '@/stores/useConnectionStore';

import { BookingFooter } from './BookingFooter';
import { DayStrip } from './DayStrip';
import { NoFacilitiesState } from './NoFacilitiesState';
import { SlotGrid } from './SlotGrid';
import { SlotsSkeleton } from './SlotsSkeleton';

export function BookingForm() {
  const selection = useSlotSelection();
  const isOffline = useIsOffline();

  function refreshBookings(): Promise<void> {
    return invalidateResources(['bookings']);
  }

  // Offline, a stored empty list may be out of date.
  if (selection.facilities.data?.length === 0 && !isOffline) {
    return (
      <ScrollContent onRefresh={refreshBookings}>
        <NoFacilitiesState />
      </ScrollContent>
    );
  }
  return (
    <>
      <BottomInsetContext value={0}>
        <ScrollContent onRefresh={refreshBookings}>
          <QueryView query={selection.facilities} skeleton={<SlotsSkeleton hasFilters />}>
            {(facilities) => (
              <>
                <ChipBar
                  value={selection.facilityId}
                  onChange={selection.selectFacility}
                  options={facilities.map(({ id, name }) => ({ value: id, label: name }))}
                />
                <DayStrip
                  firstDay={selection.today}
                  selectedDay={selection.day}
                  onSelect={selection.selectDay}
                />
                <QueryView query={selection.slots} skeleton={<SlotsSkeleton />}>
                  {(slots) => (
                    <SlotGrid
                      slots={slots}
                      selectedSlot={selection.selectedSlot}
                      onSelect={selection.selectSlot}
                    />
                  )}
                </QueryView>
              </>
            )}
          </QueryView>
        </ScrollContent>
      </BottomInsetContext>
      <BookingFooter
        slot={selection.selectedSlot}
        isBooking={selection.isBooking}
        onBook={selection.bookSelectedSlot}
      />
    </>
  );
}
