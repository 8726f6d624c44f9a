import { useTranslation } from 'react-i18next';

import { type ApiForm, useApiForm } from '@/hooks/useApiForm';
import { useCalendar } from '@/hooks/useCalendar';
import { hasErrorCode } from '@/http/errors';
import { createMaintenanceBlock, listBookings } from '@/http/generated/api';
import type { BookingResponse, FacilityResponse } from '@/http/generated/api.schemas';
import { createMaintenanceBlockBody } from '@/http/generated/validation';
import { fetchAllItems } from '@/http/pagination';
import { showErrorToast } from '@/services/i18n';
import { goBack } from '@/services/navigation';
import { showConfirmation } from '@/stores/useDialogStore';

interface MaintenanceBlockValues {
  facilityId: string;
  start: string;
  end: string;
  reason: string;
  cancelBookings: boolean;
  bookingIds?: string[];
}

function fetchDisplacedBookings({ facilityId, start, end }: MaintenanceBlockValues) {
  // A block starts no earlier than now, so it leaves the bookings that have ended.
  const endsAfter = new Date(Math.max(Date.parse(start), Date.now())).toISOString();
  return fetchAllItems((page) =>
    listBookings({ ...page, facilityId, endsAfter, startsBefore: end }),
  );
}

/** By default, blocks the opening hours of the chosen facility on `day`. */
export function useMaintenanceBlockForm(
  initialFacility: FacilityResponse,
  day: string,
  describeBooking: (booking: BookingResponse) => string,
) {
  const { t } = useTranslation();
  const calendar = useCalendar();

  function getOpeningHours({ openFrom, openTo }: FacilityResponse, openingDay: string) {
    const closingDay = openTo === '00:00' ? calendar.addDays(openingDay, 1) : openingDay;
    return {
      start: calendar.getInstant(openingDay, openFrom),
      end: calendar.getInstant(closingDay, openTo),
    };
  }

  /** The server cancels only the listed bookings, and refuses again if there is a newer one. */
  async function confirmCancellations(): Promise<void> {
    const bookings = await fetchDisplacedBookings(form.getValues());
    showConfirmation({
      title: t('bookings.block.conflictTitle'),
      message: [
        ...bookings.reverse().map(describeBooking),
        t('bookings.block.conflictMessage'),
      ].join('\n\n'),
      confirmLabel: t('bookings.block.conflictConfirm'),
      cancelLabel: t('common.back'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () =>
        form.submitConfirmed({ cancelBookings: true, bookingIds: bookings.map(({ id }) => id) }),
    });
  }

  /** Applies the hours of `facility`, unless the manager has replaced those of `previousFacility`. */
  function followFacility(previousFacility: FacilityResponse, facility: FacilityResponse): void {
    const chosenDay = calendar.getDay(form.getValues('start'));
    const previousHours = getOpeningHours(previousFacility, chosenDay);
    const { start, end } = form.getValues();
    if (start === previousHours.start && end === previousHours.end) {
      const hours = getOpeningHours(facility, chosenDay);
      form.setValue('start', hours.start);
      form.setValue('end', hours.end);
    }
  }

  const form: ApiForm<MaintenanceBlockValues> = useApiForm<MaintenanceBlockValues, unknown>({
    schema: createMaintenanceBlockBody,
    defaultValues: {
      facilityId: initialFacility.id,
      ...getOpeningHours(initialFacility, day),
      reason: '',
      cancelBookings: false,
    },
    submit: ({ facilityId, ...block }) => createMaintenanceBlock(facilityId, block),
    invalidates: ['bookings'],
    successMessage: t('bookings.block.created'),
    onSuccess: goBack,
    handleError: (error) => {
      const hasBookings = hasErrorCode(error, 'has_bookings');
      if (hasBookings) {
        confirmCancellations().catch(showErrorToast);
      }
      return hasBookings;
    },
  });
  return { form, followFacility };
}
