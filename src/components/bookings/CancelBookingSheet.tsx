import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { useManagerCancellationForm } from '@/hooks/bookings/useBookings';
import { useCalendar } from '@/hooks/useCalendar';
import type { BookingResponse } from '@/http/generated/api.schemas';
import { cancelBookingBodyReasonMaxOne } from '@/http/generated/validation';

import { formatBookingUser, formatSlot } from './formatBooking';

interface CancelBookingSheetProps {
  booking: BookingResponse;
  onClose: () => void;
}

export function CancelBookingSheet({ booking, onClose }: CancelBookingSheetProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const form = useManagerCancellationForm(booking.id, onClose);
  return (
    <FormSheet
      form={form}
      title={t('bookings.cancel.title')}
      submitLabel={t('bookings.cancel.action')}
      isDestructive
      onClose={onClose}
    >
      <RowGroup>
        <Row
          icon={CalendarDays}
          title={booking.facilityName}
          meta={formatSlot(calendar, booking)}
        />
        <Row icon={UserRound} title={formatBookingUser(t, booking)} />
      </RowGroup>
      <TextField
        control={form.control}
        name="reason"
        label={t('bookings.cancel.reason')}
        hint={t('bookings.cancel.reasonHint')}
        lengthLimit={cancelBookingBodyReasonMaxOne}
      />
    </FormSheet>
  );
}
