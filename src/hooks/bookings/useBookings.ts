import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { cancelBooking, listBookings } from '@/http/generated/api';
import type { ListBookingsParams } from '@/http/generated/api.schemas';
import { cancelBookingBody, createMaintenanceBlockBody } from '@/http/generated/validation';

// The API's reason is optional, but a manager must give one.
const MANAGER_CANCELLATION_SCHEMA = cancelBookingBody.extend({
  reason: createMaintenanceBlockBody.shape.reason,
});

export function useBookings(filter: ListBookingsParams) {
  return usePagedQuery({
    queryKey: ['bookings', 'list', filter],
    fetchPage: (page) => listBookings({ ...page, ...filter }),
    isPersisted: !!filter.isUpcoming,
    getExpiry: filter.isUpcoming ? ({ end }) => end : undefined,
  });
}

/** Cancels the user's own booking, or removes a maintenance block. */
export function useCancelBooking(successMessage: string) {
  return useApiMutation({
    mutationFn: (bookingId: string) => cancelBooking(bookingId, {}),
    invalidates: ['bookings'],
    successMessage,
  });
}

export function useManagerCancellationForm(bookingId: string, onSuccess: () => void) {
  const { t } = useTranslation();
  return useApiForm({
    schema: MANAGER_CANCELLATION_SCHEMA,
    defaultValues: { reason: '' },
    submit: ({ reason }) => cancelBooking(bookingId, { reason }),
    invalidates: ['bookings'],
    successMessage: t('bookings.cancel.done'),
    onSuccess,
  });
}
