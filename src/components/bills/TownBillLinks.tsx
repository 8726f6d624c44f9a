import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Tags from 'lucide-react-native/icons/tags';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';

export function TownBillLinks({ period, reviewCount }: { period: string; reviewCount: number }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon={ClockAlert}
        title={t('debtors.title')}
        onPress={() => router.push('/bills/debtors')}
      />
      <Row
        icon={ListChecks}
        tone={reviewCount > 0 ? 'warning' : 'neutral'}
        title={t('payments.reviews.title')}
        value={reviewCount > 0 ? String(reviewCount) : undefined}
        onPress={() => router.push('/payment-reviews')}
      />
      <Row
        icon={Printer}
        title={t('ledger.exports.title')}
        onPress={() => router.push({ pathname: '/ledger-exports', params: { period } })}
      />
      <Row
        icon={Calculator}
        title={t('billing.batch.listTitle')}
        onPress={() => router.push('/bills/batches')}
      />
      <Row icon={Tags} title={t('billing.tariffs.title')} onPress={() => router.push('/tariffs')} />
      <Row icon={Gauge} title={t('bills.meters')} onPress={() => router.push('/meters')} />
    </RowGroup>
  );
}
