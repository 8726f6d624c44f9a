import { skipToken } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterFutureSlots, isSlotFree } from '@/domain/bookings/slots';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { useIdempotentCreate } from '@/hooks/useIdempotentCreate';
import { useNow } from '@/hooks/useNow';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { createBooking, listSlots } from '@/http/generated/api';
import type { BookingCreate, SlotResponse } from '@/http/generated/api.schemas';

import { useFacilities } from './useFacilities';

type ChosenSlot = Omit<BookingCreate, 'clientId'>;

function useSlots(facilityId: string | undefined, date: string, now: number) {
  return useScreenQuery({
    queryKey: ['bookings', 'slots', facilityId, date],
    meta: { recordId: facilityId },
    queryFn: facilityId ? () => listSlots(facilityId, { date }) : skipToken,
    select: (page) => filterFutureSlots(page.items, now),
  });
}

/** The facility, day and slot that a resident has chosen, and the write that books them. */
export function useSlotSelection() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const now = useNow();
  const sendCreate = useIdempotentCreate();
  const [chosenFacilityId, setChosenFacilityId] = useState<string>();
  const [chosenDay, setChosenDay] = useState<string>();
  const [chosenSlot, setChosenSlot] = useState<ChosenSlot>();

  const facilities = useFacilities();
  const facilityId = (
    facilities.data?.find(({ id }) => id === chosenFacilityId) ?? facilities.data?.[0]
  )?.id;

  const today = calendar.getDay(now);
  const isTodayFull = useSlots(facilityId, today, now).data?.some(isSlotFree) === false;
  const defaultDay = isTodayFull ? calendar.addDays(today, 1) : today;
  const day = chosenDay && chosenDay >= today ? chosenDay : defaultDay;

  const slots = useSlots(facilityId, day, now);
  // Derived from the slots, so that the selection clears when another user books the slot.
  const selectedSlot = slots.data?.find(
    (slot) =>
      facilityId === chosenSlot?.facilityId && slot.start === chosenSlot?.start && isSlotFree(slot),
  );

  const booking = useApiMutation({
    mutationFn: (slot: ChosenSlot) =>
      sendCreate({
        target: slot,
        send: (clientId) => createBooking({ ...slot, clientId }),
        isActive: ({ status }) => status === 'booked',
      }),
    invalidates: ['bookings'],
    successMessage: t('bookings.booked'),
    onSuccess: () => setChosenSlot(undefined),
  });

  function selectSlot({ start }: SlotResponse): void {
    setChosenDay(day);
    setChosenSlot(facilityId ? { facilityId, start } : undefined);
  }

  return {
    facilities,
    facilityId,
    selectFacility: setChosenFacilityId,
    today,
    day,
    selectDay: setChosenDay,
    slots,
    selectedSlot,
    selectSlot,
    bookSelectedSlot: () => chosenSlot && booking.mutate(chosenSlot),
    isBooking: booking.isPending,
  };
}
