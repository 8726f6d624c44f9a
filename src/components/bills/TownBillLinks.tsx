import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Gauge from 'lucide-react-native/icons/gauge';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { useBillTotals } from '@/hooks/bills/useBills';

export function TownBillLinks({ period, reviewCount }: { period: string; reviewCount: number }) {
  const { t } = useTranslation();
  const unmatchedCount = useBillTotals().data?.unmatchedCount;
  return (
    <RowGroup>
      <Row
        icon={Landmark}
        tone={unmatchedCount ? 'warning' : 'neutral'}
        title={t('bank.review.title')}
        value={unmatchedCount ? String(unmatchedCount) : undefined}
        onPress={() => router.push('/bank-statements')}
      />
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
