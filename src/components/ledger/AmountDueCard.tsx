import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BankAppButton } from '@/components/bankAccounts/BankAppButton';
import { AmountCard } from '@/components/bills/AmountCard';
import { PayBillsSheet } from '@/components/payments/PayBillsSheet';
import { PayButton } from '@/components/payments/PayButton';
import { PendingPaymentNotice } from '@/components/payments/PendingPaymentNotice';
import { Button } from '@/components/ui/actions/Button';
import { BarChart } from '@/components/ui/content/BarChart';
import { Notice } from '@/components/ui/states/Notice';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import type { BillOverviewResponse } from '@/http/generated/api.schemas';
import { capitalizeText } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { openStatement } from './accountRoutes';

export function AmountDueCard({ overview }: { overview: BillOverviewResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { houseNumber } = useUser();
  const [isChoosing, setIsChoosing] = useState(false);
  const { balance, dueAmount, dueBillIds, pendingPayments, canPayOnline, months } = overview;
  const hasChoice =
    dueBillIds.length > 1 || (dueBillIds.length > 0 && overview.adjustmentAmount > 0);
  const bars = months.map(({ period, amount }) => ({
    label: capitalizeText(calendar.getMoment(period).format('MMM')),
    value: amount,
    description: `${calendar.formatMonth(period)}: ${formatMoney(amount)}`,
  }));

  function getPayLabel(): string {
    if (pendingPayments[0]?.amount === dueAmount) {
      return t('payments.payAgain.action');
    }
    return overview.adjustmentAmount > 0
      ? t('bills.payAmount', { amount: formatMoney(dueAmount) })
      : t('ledger.overview.payBills', { count: overview.dueCount });
  }

  function renderAction() {
    if (balance < 0) {
      const title = t('ledger.overview.credit', { amount: formatMoney(-balance) });
      return (
        <Notice
          icon={CircleCheck}
          tone="success"
          title={title}
          message={t('ledger.overview.creditNote')}
        />
      );
    }
    if (dueAmount === 0) {
      return <Notice icon={CircleCheck} tone="success" message={t('ledger.overview.allPaid')} />;
    }
    if (!canPayOnline) {
      return overview.canPayByTransfer ? (
        <BankAppButton amount={dueAmount} />
      ) : (
        <Notice icon={Info} message={t('ledger.overview.noOnlinePayment')} />
      );
    }
    // The notice above the button has already warned of an open checkout.
    const isConfirmed = pendingPayments.length > 0;
    return (
      <View className="gap-2">
        <PayButton
          label={getPayLabel()}
          request={{ billIds: dueBillIds, amount: dueAmount, isConfirmed }}
        />
        {overview.canPayByTransfer && <BankAppButton amount={dueAmount} variant="outline" />}
      </View>
    );
  }

  return (
    <AmountCard label={t('ledger.overview.amountDue', { number: houseNumber })} amount={dueAmount}>
      {bars.some(({ value }) => value > 0) && <BarChart bars={bars} />}
      <PendingPaymentNotice payments={pendingPayments} />
      <View className="-mb-3 gap-1">
        {renderAction()}
        <View className="-mx-3 flex-row flex-wrap justify-evenly">
          {canPayOnline && hasChoice && (
            <Button
              label={t('ledger.overview.chooseBills')}
              variant="plain"
              isCompact
              className="px-2"
              onPress={() => setIsChoosing(true)}
              requiresNetwork
            />
          )}
          {overview.canPayByTransfer && (
            <Button
              label={t('bank.transfer.title')}
              variant="plain"
              isCompact
              className="px-2"
              onPress={() => router.push('/bills/transfer')}
            />
          )}
          <Button
            label={t('ledger.statement.title')}
            variant="plain"
            isCompact
            className="px-2"
            onPress={() => openStatement()}
          />
        </View>
      </View>
      {isChoosing && <PayBillsSheet onClose={() => setIsChoosing(false)} />}
    </AmountCard>
  );
}
