import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import { getCancellationDeadline } from '@/domain/bookings/slots';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNow } from '@/hooks/useNow';
import { useToastClearance } from '@/hooks/useToastClearance';
import type { SlotResponse } from '@/http/generated/api.schemas';
import { useIsOffline } from '@/stores/useConnectionStore';

import { formatDeadline, formatSlot } from './formatBooking';

interface BookingFooterProps {
  slot: SlotResponse | undefined;
  isBooking: boolean;
  onBook: () => void;
}

/** The Book button, fixed above the tab bar while the slots scroll. */
export function BookingFooter({ slot, isBooking, onBook }: BookingFooterProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const now = useNow();
  const isOffline = useIsOffline();
  const bottomInset = useBottomInset();
  const isNarrow = useIsNarrow();
  const handleLayout = useToastClearance(useIsFocused());

  function getLabel(): string {
    if (!slot) {
      return t('bookings.book');
    }
    const interval = formatSlot(calendar, slot);
    // An automatic line break would fall inside the time range.
    return isNarrow ? `${t('bookings.book')}\n${interval}` : t('bookings.bookSlot', { interval });
  }

  function getHint(): string {
    if (isOffline) {
      return t('common.offline.actionHint');
    }
    if (!slot) {
      return t('bookings.chooseSlot');
    }
    const deadline = getCancellationDeadline(slot.start);
    return deadline < now
      ? t('bookings.notCancellable')
      : t('bookings.cancellableUntil', { time: formatDeadline(calendar, deadline, slot.start) });
  }

  return (
    <View
      onLayout={handleLayout}
      className="gap-2 px-4 pt-2"
      style={{ paddingBottom: bottomInset + 10 }}
    >
      <Button
        label={getLabel()}
        isDisabled={!slot}
        isLoading={isBooking}
        requiresNetwork
        onPress={onBook}
      />
      <Text variant="meta" color="muted" aria-live="polite" className="text-center">
        {getHint()}
      </Text>
    </View>
  );
}
