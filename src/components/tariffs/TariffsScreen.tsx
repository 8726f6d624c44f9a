import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';

import { getBillName, UTILITY_TILES } from '@/components/bills/billAppearance';
import { IconButton } from '@/components/ui/actions/IconButton';
import { Badge } from '@/components/ui/content/Badge';
import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useTariffs } from '@/hooks/tariffs/useTariffs';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsOffice } from '@/hooks/useSession';

import { describeRate, TARIFF_STATUS_TONES } from './tariffAppearance';

export function TariffsScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOffice = useIsOffice();
  const createAction = {
    label: t('billing.tariffs.create'),
    icon: Plus,
    requiresNetwork: true,
    onPress: () => router.push('/tariffs/new'),
  };
  return (
    <StackScreen
      title={t('billing.tariffs.title')}
      action={isOffice && <IconButton {...createAction} />}
    >
      <PagedList
        query={useTariffs()}
        getSectionLabel={({ validFrom }) =>
          t('billing.tariffs.since', { month: calendar.formatMonth(validFrom) })
        }
        renderItem={(tariff) => (
          <Row
            {...UTILITY_TILES[tariff.utility]}
            title={getBillName(tariff)}
            meta={describeRate(tariff, tariff.rate)}
            trailing={
              tariff.status === 'current' ? undefined : (
                <Badge
                  label={t(`billing.tariffs.statuses.${tariff.status}`)}
                  tone={TARIFF_STATUS_TONES[tariff.status]}
                />
              )
            }
            onPress={() => router.push(`/tariffs/${tariff.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon={Tags}
            title={t('billing.tariffs.emptyTitle')}
            message={t(`billing.tariffs.${isOffice ? 'emptyMessage' : 'emptyResidentMessage'}`)}
            action={isOffice && createAction}
          />
        }
      />
    </StackScreen>
  );
}
