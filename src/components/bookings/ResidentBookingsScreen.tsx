import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/actions/SegmentedControl';
import { TabScreen } from '@/components/ui/screens/TabScreen';
import { useBookings } from '@/hooks/bookings/useBookings';
import { useBookingSection } from '@/hooks/bookings/useBookingSection';
import { joinMeta } from '@/utils/text';

import { BookingForm } from './BookingForm';
import { MyBookings } from './MyBookings';

export function ResidentBookingsScreen() {
  const { t } = useTranslation();
  const { section, setSection } = useBookingSection();
  const upcomingCount = useBookings({ isUpcoming: true }).data?.length ?? 0;

  return (
    <TabScreen title={t('common.tabs.bookings')}>
      <View className="px-4 pb-2">
        <SegmentedControl
          value={section === 'book' ? 'book' : 'upcoming'}
          onChange={setSection}
          options={[
            { value: 'book', label: t('bookings.book') },
            {
              value: 'upcoming',
              label: joinMeta(t('bookings.mine'), upcomingCount > 0 && String(upcomingCount)),
            },
          ]}
        />
      </View>
      {section === 'book' ? (
        <BookingForm />
      ) : (
        <MyBookings section={section} onChangeSection={setSection} />
      )}
    </TabScreen>
  );
}
