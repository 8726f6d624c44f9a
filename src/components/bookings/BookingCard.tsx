import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Badge } from '@/components/ui/content/Badge';
import { Card } from '@/components/ui/content/Card';
import { DateTile } from '@/components/ui/content/DateTile';
import { Text } from '@/components/ui/content/Text';
import { Notice } from '@/components/ui/states/Notice';
import { useCancelBooking } from '@/hooks/bookings/useBookings';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import type { BookingResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';
import { capitalizeText } from '@/utils/dates';
import { joinMeta } from '@/utils/text';

import { formatDeadline, formatSlot, formatTimes } from './formatBooking';

const STATUS_TONES = { booked: 'success', cancelled: 'danger', ended: 'neutral' } as const;

export function BookingCard({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const now = useNow();
  const cancellation = useCancelBooking(t('bookings.cancel.done'));
  const date = calendar.getMoment(booking.start);
  const hasStarted = Date.parse(booking.start) <= now;
  const hasEnded = booking.status === 'booked' && Date.parse(booking.end) <= now;
  const status = hasEnded ? 'ended' : booking.status;
  const canCancel = booking.canCancel && Date.parse(booking.cancellableUntil) >= now;

  function confirmCancellation(): void {
    showConfirmation({
      title: t('bookings.cancel.title'),
      message: joinMeta(booking.facilityName, formatSlot(calendar, booking)),
      confirmLabel: t('bookings.cancel.action'),
      cancelLabel: t('bookings.cancel.keep'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => cancellation.mutate(booking.id),
    });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        <DateTile instant={booking.start} isAccented={status === 'booked'} />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="header" className="max-w-full">
              {booking.facilityName}
            </Text>
            <Badge label={t(`bookings.statuses.${status}`)} tone={STATUS_TONES[status]} />
          </View>
          <Text color="muted">
            {capitalizeText(date.format('dddd'))}, {formatTimes(calendar, booking)}
          </Text>
        </View>
      </View>
      {!!booking.cancellationReason && (
        <Notice
          icon={MessageSquare}
          title={t('common.management')}
          message={booking.cancellationReason}
        />
      )}
      {status === 'booked' && !hasStarted && (
        <View className="flex-row items-center gap-3 border-t border-border pt-3">
          <Text variant="meta" color="muted" className="flex-1">
            {canCancel
              ? t('bookings.cancellableUntil', {
                  time: formatDeadline(calendar, booking.cancellableUntil, booking.start),
                })
              : t('bookings.notCancellable')}
          </Text>
          {canCancel && (
            <Button
              label={t('common.cancel')}
              variant="secondary"
              isCompact
              isLoading={cancellation.isPending}
              requiresNetwork
              onPress={confirmCancellation}
            />
          )}
        </View>
      )}
    </Card>
  );
}
