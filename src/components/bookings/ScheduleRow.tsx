import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { useCancelBooking } from '@/hooks/bookings/useBookings';
import { useCalendar } from '@/hooks/useCalendar';
import type { BookingResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';
import { mergeClasses } from '@/utils/classNames';
import { joinMeta } from '@/utils/text';

import { formatBookingUser } from './formatBooking';

interface ScheduleRowProps {
  booking: BookingResponse;
  day: string;
  /** Called for a resident's booking. The row removes a maintenance block by itself. */
  onCancel: () => void;
}

export function ScheduleRow({ booking, day, onCancel }: ScheduleRowProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const blockRemoval = useCancelBooking(t('bookings.block.removed'));
  const isBlock = booking.kind === 'maintenance';
  // A block may last several days; the row shows the part within `day`.
  const startTime =
    calendar.getDay(booking.start) < day ? '00:00' : calendar.formatTime(booking.start);
  const endTime = calendar.getDay(booking.end) > day ? '24:00' : calendar.formatTime(booking.end);

  function confirmBlockRemoval(): void {
    showConfirmation({
      title: t('bookings.block.removeTitle'),
      message: joinMeta(booking.facilityName, calendar.formatRange(booking.start, booking.end)),
      confirmLabel: t('bookings.block.removeConfirm'),
      requiresNetwork: true,
      onConfirm: () => blockRemoval.mutate(booking.id),
    });
  }

  const handlePress = isBlock ? confirmBlockRemoval : onCancel;
  return (
    <Row
      title={booking.facilityName}
      titleLines={2}
      metaLines={3}
      meta={
        isBlock
          ? joinMeta(t('bookings.block.title'), booking.blockReason)
          : formatBookingUser(t, booking)
      }
      metaColor={isBlock ? 'warning' : 'muted'}
      leading={
        <View
          className={mergeClasses(
            'min-w-16 items-center rounded-xl px-2 py-1.5',
            isBlock ? 'bg-warning-tint' : 'bg-inset',
          )}
        >
          <Text variant="label" color={isBlock ? 'warning' : 'foreground'}>
            {startTime}
          </Text>
          <Text variant="meta" color={isBlock ? 'warning' : 'muted'}>
            {endTime}
          </Text>
        </View>
      }
      onPress={booking.canCancel ? handlePress : undefined}
    />
  );
}
