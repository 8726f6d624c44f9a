import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { BarChart } from '@/components/ui/content/BarChart';
import { Notice } from '@/components/ui/states/Notice';
import { useCheckout } from '@/hooks/bills/usePayments';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import type { BillOverviewResponse } from '@/http/generated/api.schemas';
import { capitalizeText } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { AmountCard } from './AmountCard';
import { PayBillsSheet } from './PayBillsSheet';

export function AmountDueCard({ overview }: { overview: BillOverviewResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { houseNumber } = useUser();
  const checkout = useCheckout();
  const [isChoosing, setIsChoosing] = useState(false);
  const { dueAmount, dueBillIds, dueCount, pendingCount, canPayOnline, months } = overview;
  const bars = months.map(({ period, amount }) => ({
    label: capitalizeText(calendar.getMoment(period).format('MMM')),
    value: amount,
    description: `${calendar.formatMonth(period)}: ${formatMoney(amount)}`,
  }));

  function renderAction() {
    if (dueCount === 0) {
      return pendingCount > 0 ? (
        <Notice icon={Clock} tone="info" message={t('bills.overview.confirming')} />
      ) : (
        <Notice icon={CircleCheck} tone="success" message={t('bills.overview.allPaid')} />
      );
    }
    if (!canPayOnline) {
      return <Notice icon={Info} message={t('bills.overview.noOnlinePayment')} />;
    }
    return (
      <View className={dueCount > 1 ? '-mb-3 gap-1' : undefined}>
        <Button
          label={t('bills.overview.payBills', { count: dueBillIds.length })}
          onPress={() => checkout.startPayment(dueBillIds)}
          isLoading={checkout.isPending}
          requiresNetwork
        />
        {dueCount > 1 && (
          <Button
            label={t('bills.overview.chooseBills')}
            variant="plain"
            isCompact
            onPress={() => setIsChoosing(true)}
            requiresNetwork
          />
        )}
      </View>
    );
  }

  return (
    <AmountCard label={t('bills.overview.amountDue', { number: houseNumber })} amount={dueAmount}>
      <BarChart bars={bars} />
      {renderAction()}
      {isChoosing && <PayBillsSheet onClose={() => setIsChoosing(false)} />}
    </AmountCard>
  );
}
