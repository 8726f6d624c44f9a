import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { StatCard } from '@/components/ui/content/StatCard';
import { TileRow } from '@/components/ui/content/TileRow';
import { useIsManager } from '@/hooks/useSession';
import type { HouseDetailResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';

// A house opened from its list has no figures until the detail has loaded.
const MISSING_VALUE = '—';

export function HouseStats({ house }: { house: HouseDetailResponse }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const { id, balance, debtAmount, openRequestCount } = house;
  return (
    <TileRow>
      <StatCard
        icon={ReceiptText}
        label={t(balance && balance < 0 ? 'bills.overpayment' : 'bills.toPay')}
        value={typeof balance === 'number' ? formatMoney(Math.abs(balance)) : MISSING_VALUE}
        note={
          debtAmount
            ? t('households.house.overdue', { amount: formatMoney(debtAmount) })
            : t('households.house.unpaidBills')
        }
        noteColor={debtAmount ? 'danger' : 'muted'}
        onPress={() => router.push(`/bills?houseId=${id}`)}
      />
      {isManager && (
        <StatCard
          icon={MessageSquare}
          label={t('households.house.requests')}
          value={String(openRequestCount ?? MISSING_VALUE)}
          note={t('households.house.openRequests')}
          onPress={() => router.push(`/requests?houseId=${id}`)}
        />
      )}
    </TileRow>
  );
}
