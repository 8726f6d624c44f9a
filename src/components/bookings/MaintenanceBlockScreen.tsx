import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useFacilities } from '@/hooks/bookings/useFacilities';
import { useCalendar } from '@/hooks/useCalendar';

import { MaintenanceBlockForm } from './MaintenanceBlockForm';
import { NoFacilitiesState } from './NoFacilitiesState';

export function MaintenanceBlockScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { day, facilityId } = useLocalSearchParams<{ day?: string; facilityId?: string }>();
  const query = useFacilities();

  return (
    <QueryScreen title={t('bookings.block.title')} query={query}>
      {(facilities) => {
        const facility = facilities.find(({ id }) => id === facilityId) ?? facilities[0];
        return facility ? (
          <MaintenanceBlockForm
            facilities={facilities}
            initialFacility={facility}
            initialDay={day ?? calendar.getDay()}
          />
        ) : (
          <StackScreen title={t('bookings.block.title')}>
            <ScrollContent>
              <NoFacilitiesState />
            </ScrollContent>
          </StackScreen>
        );
      }}
    </QueryScreen>
  );
}
