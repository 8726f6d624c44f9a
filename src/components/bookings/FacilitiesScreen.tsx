import { router } from 'expo-router';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Badge } from '@/components/ui/content/Badge';
import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useFacilities } from '@/hooks/bookings/useFacilities';
import { joinMeta } from '@/utils/text';

import { formatDuration, formatEndTime } from './formatBooking';
import { NoFacilitiesState } from './NoFacilitiesState';

export function FacilitiesScreen() {
  const { t } = useTranslation();
  const facilities = useFacilities();
  return (
    <StackScreen
      title={t('bookings.facilities.title')}
      action={
        <IconButton
          icon={Plus}
          label={t('bookings.facilities.create')}
          requiresNetwork
          onPress={() => router.push('/facilities/new')}
        />
      }
    >
      <PagedList
        query={facilities}
        empty={<NoFacilitiesState />}
        renderItem={({ id, name, openFrom, openTo, slotMinutes, active }) => (
          <Row
            icon={LandPlot}
            tone={active ? 'success' : 'neutral'}
            title={name}
            meta={joinMeta(`${openFrom}–${formatEndTime(openTo)}`, formatDuration(t, slotMinutes))}
            trailing={active ? undefined : <Badge label={t('bookings.facilities.inactive')} />}
            onPress={() => router.push(`/facilities/${id}`)}
          />
        )}
      />
    </StackScreen>
  );
}
