import Archive from 'lucide-react-native/icons/archive';
import Diff from 'lucide-react-native/icons/diff';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountCard } from '@/components/bills/AmountCard';
import { describeBalance } from '@/components/bills/billAppearance';
import { openHouseBills } from '@/components/bills/openHouseBills';
import { PendingPaymentNotice } from '@/components/payments/PendingPaymentNotice';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Notice } from '@/components/ui/states/Notice';
import { useCalendar } from '@/hooks/useCalendar';
import type { HouseAccountResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';

import { openStatement } from './accountRoutes';
import { AdjustmentSheet } from './AdjustmentSheet';

export function AccountSummary({ account }: { account: HouseAccountResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const { houseId, householdId, isClosed, debt } = account;
  const accountRef = { houseId, householdId };
  return (
    <>
      {isClosed && <Notice icon={Archive} message={t('ledger.account.closedNote')} />}
      <AmountCard {...describeBalance(account.balance)}>
        {debt > 0 && (
          <Text variant="label" color="danger" className="-mt-2">
            {t('ledger.account.debt', { amount: formatMoney(debt) })}
          </Text>
        )}
        <PendingPaymentNotice payments={account.pendingPayments} />
      </AmountCard>
      <RowGroup>
        <Row
          icon={ScrollText}
          title={t('ledger.statement.title')}
          onPress={() => openStatement(accountRef)}
        />
        <Row
          icon={Diff}
          title={t('ledger.adjustment.title')}
          meta={t('ledger.adjustment.hint')}
          onPress={() => setIsAdjusting(true)}
          requiresNetwork
        />
        {!isClosed &&
          account.closedAccounts.map((closed) => (
            <Row
              key={closed.householdId}
              icon={Archive}
              tone={closed.balance === 0 ? 'neutral' : 'warning'}
              title={closed.ownerName ?? t('ledger.account.previousOwner')}
              meta={t('ledger.account.closedOn', { date: calendar.formatDate(closed.closedAt) })}
              value={formatMoney(closed.balance)}
              onPress={() => openHouseBills(houseId, closed.householdId)}
            />
          ))}
      </RowGroup>
      {isAdjusting && (
        <AdjustmentSheet account={accountRef} onClose={() => setIsAdjusting(false)} />
      )}
    </>
  );
}
