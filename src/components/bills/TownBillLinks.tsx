import { router } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';

export function TownBillLinks({ reviewCount }: { reviewCount: number }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon={ClockAlert}
        title={t('bills.debtors.title')}
        onPress={() => router.push('/bills/debtors')}
      />
      <Row
        icon={ListChecks}
        tone={reviewCount > 0 ? 'warning' : 'neutral'}
        title={t('bills.reviews.title')}
        value={reviewCount > 0 ? String(reviewCount) : undefined}
        onPress={() => router.push('/payment-reviews')}
      />
      <Row icon={Gauge} title={t('bills.meters')} onPress={() => router.push('/meters')} />
    </RowGroup>
  );
}
