import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatCard } from '@/components/ui/content/StatCard';
import { useIsManager } from '@/hooks/useSession';
import type { HouseDetailResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';

// A house opened from its list has no figures until the detail has loaded.
const MISSING_VALUE = '—';

export function HouseStats({ house }: { house: HouseDetailResponse }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const { id, debtAmount, overdueAmount, openRequestCount } = house;
  return (
    <View className="flex-row gap-2">
      <StatCard
        icon={ReceiptText}
        label={t('households.house.debt')}
        value={typeof debtAmount === 'number' ? formatMoney(debtAmount) : MISSING_VALUE}
        note={
          overdueAmount
            ? t('households.house.overdue', { amount: formatMoney(overdueAmount) })
            : t('households.house.unpaidBills')
        }
        noteColor={overdueAmount ? 'danger' : 'muted'}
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
    </View>
  );
}
