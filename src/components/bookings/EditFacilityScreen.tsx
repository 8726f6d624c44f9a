import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useFacility } from '@/hooks/bookings/useFacilities';
import { useRouteId } from '@/hooks/useRouteId';

import { FacilityFormScreen } from './FacilityFormScreen';

export function EditFacilityScreen() {
  const { t } = useTranslation();
  const query = useFacility(useRouteId());
  return (
    <QueryScreen title={t('bookings.facilities.edit')} query={query}>
      {(facility) => <FacilityFormScreen facility={facility} />}
    </QueryScreen>
  );
}
