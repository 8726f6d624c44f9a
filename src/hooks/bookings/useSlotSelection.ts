import { skipToken } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterFutureSlots, isSlotFree } from '@/domain/bookings/slots';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { useIdempotentCreate } from '@/hooks/useIdempotentCreate';
import { useNow } from '@/hooks/useNow';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { isTemporaryError } from '@/http/errors';
import { createBooking, listSlots } from '@/http/generated/api';
import type { BookingCreate, SlotResponse } from '@/http/generated/api.schemas';
import { showToast } from '@/stores/useToastStore';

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

/** Tells whether a booking whose reply was lost has been saved. False if that is unknown. */
async function fetchIsSlotMine({ facilityId, start }: ChosenSlot, date: string): Promise<boolean> {
  const page = await listSlots(facilityId, { date }).catch(() => undefined);
  return !!page?.items.some((slot) => slot.start === start && slot.isMine);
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
      }).catch(async (error: unknown) => {
        if (!isTemporaryError(error) || !(await fetchIsSlotMine(slot, day))) {
          throw error;
        }
      }),
    invalidates: ['bookings'],
    successMessage: t('bookings.booked'),
    onSuccess: () => setChosenSlot(undefined),
  });

  // The connection may return only after the failure has been shown.
  const { error, variables: sentSlot, reset } = booking;
  const isSavedAfterAll =
    isTemporaryError(error) &&
    facilityId === sentSlot?.facilityId &&
    !!slots.data?.some((slot) => slot.start === sentSlot?.start && slot.isMine);
  useEffect(() => {
    if (isSavedAfterAll) {
      showToast(t('bookings.booked'));
      reset();
    }
  }, [isSavedAfterAll, reset, t]);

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
