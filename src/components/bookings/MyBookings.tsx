import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';

import { ChipBar } from '@/components/ui/actions/ChipBar';
import { PagedList } from '@/components/ui/lists/PagedList';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useBookings } from '@/hooks/bookings/useBookings';
import type { BookingSection } from '@/hooks/bookings/useBookingSection';

import { BookingCard } from './BookingCard';

interface MyBookingsProps {
  section: BookingSection;
  onChangeSection: (section: BookingSection) => void;
}

export function MyBookings({ section, onChangeSection }: MyBookingsProps) {
  const { t } = useTranslation();
  const isUpcoming = section === 'upcoming';
  const bookings = useBookings({ isUpcoming });
  const emptyKey = isUpcoming ? 'noUpcoming' : 'noPast';

  return (
    <PagedList
      query={bookings}
      layout="cards"
      renderItem={(booking) => <BookingCard booking={booking} />}
      header={
        <ChipBar
          value={section}
          onChange={onChangeSection}
          options={[
            { value: 'upcoming', label: t('bookings.upcoming') },
            { value: 'past', label: t('bookings.past') },
          ]}
        />
      }
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t(`bookings.${emptyKey}.title`)}
          message={t(`bookings.${emptyKey}.message`)}
          action={
            isUpcoming && {
              label: t('bookings.noUpcoming.action'),
              onPress: () => onChangeSection('book'),
            }
          }
        />
      }
    />
  );
}
