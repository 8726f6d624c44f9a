import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar } from '@/components/ui/ChipBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useBookings } from '@/hooks/bookings/useBookings';

import { BookingCard } from './BookingCard';

export function MyBookings({ onBook }: { onBook: () => void }) {
  const { t } = useTranslation();
  const [isUpcoming, setIsUpcoming] = useState(true);
  const bookings = useBookings({ isUpcoming });
  const emptyKey = isUpcoming ? 'noUpcoming' : 'noPast';

  return (
    <PagedList
      query={bookings}
      layout="cards"
      renderItem={(booking) => <BookingCard key={booking.id} booking={booking} />}
      header={
        <ChipBar
          value={isUpcoming}
          onChange={setIsUpcoming}
          options={[
            { value: true, label: t('bookings.upcoming') },
            { value: false, label: t('bookings.past') },
          ]}
        />
      }
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t(`bookings.${emptyKey}.title`)}
          message={t(`bookings.${emptyKey}.message`)}
          action={isUpcoming && { label: t('bookings.noUpcoming.action'), onPress: onBook }}
        />
      }
    />
  );
}
