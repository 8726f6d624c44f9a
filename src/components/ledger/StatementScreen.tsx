import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceRow } from '@/components/bills/BalanceRow';
import { Button } from '@/components/ui/actions/Button';
import { ChipBar } from '@/components/ui/actions/ChipBar';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { PagedList } from '@/components/ui/lists/PagedList';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { shiftPeriod } from '@/domain/bills/billRules';
import { useShareExport } from '@/hooks/files/useShareExport';
import { useAccountRef, useStatement } from '@/hooks/ledger/useAccount';
import { useCalendar } from '@/hooks/useCalendar';
import { formatMoney } from '@/utils/money';

import { StatementRow } from './StatementRow';

const MONTH_COUNTS = [3, 12];

export function StatementScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { houseId, householdId } = useAccountRef();
  const [monthCount, setMonthCount] = useState<number>();
  const from = monthCount ? `${shiftPeriod(calendar, 1 - monthCount)}-01` : undefined;
  const params = { householdId, from };
  const { data: statement, error, refetch } = useStatement(houseId, params);
  const sharing = useShareExport();
  const rangeOptions = [
    { value: undefined, label: t('ledger.statement.wholeHistory') },
    ...MONTH_COUNTS.map((count) => ({
      value: count,
      label: t('ledger.statement.months', { count }),
    })),
  ];

  function shareStatement(): void {
    const name = t('ledger.statement.title');
    sharing.mutate({ path: `/houses/${houseId}/statement/pdf`, params, name, format: 'pdf' });
  }

  return (
    <StackScreen
      title={t('ledger.statement.title')}
      footer={
        statement && (
          <Button
            label={t('invoices.share')}
            icon={Share}
            onPress={shareStatement}
            isLoading={sharing.isPending}
            requiresNetwork
          />
        )
      }
    >
      <PagedList
        query={{ data: statement?.entries, error, refetch }}
        header={
          <>
            <ChipBar options={rangeOptions} value={monthCount} onChange={setMonthCount} />
            {statement && (
              <RowGroup>
                <DetailRow label={t('bills.fields.house')} value={statement.houseNumber} />
                {!!from && (
                  <DetailRow
                    label={t('ledger.statement.openingBalance', {
                      date: calendar.formatDate(from),
                    })}
                    value={formatMoney(statement.openingBalance)}
                  />
                )}
                <BalanceRow balance={statement.closingBalance} />
              </RowGroup>
            )}
          </>
        }
        getSectionLabel={(entry) => calendar.formatDate(entry.date)}
        renderItem={(entry) => <StatementRow entry={entry} />}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('ledger.statement.emptyTitle')}
            message={t('ledger.statement.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
