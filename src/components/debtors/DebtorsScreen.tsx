import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { AmountCard } from '@/components/bills/AmountCard';
import { Button } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useDebtors, useDebtTotals, useRemindDebtors } from '@/hooks/debtors/useDebtors';
import { useCalendar } from '@/hooks/useCalendar';
import { showConfirmation } from '@/stores/useDialogStore';

import { DebtorRow } from './DebtorRow';

export function DebtorsScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const query = useDebtors();
  const totalsQuery = useDebtTotals();
  const reminder = useRemindDebtors();
  const totals = totalsQuery.data?.debtorCount ? totalsQuery.data : undefined;
  const statementNote = totals?.statementImportedAt
    ? t('debtors.statementImported', { date: calendar.formatDate(totals.statementImportedAt) })
    : t('debtors.noStatement');

  function confirmReminder(houseId: string | null): void {
    showConfirmation({
      title: t(houseId ? 'debtors.remind.houseTitle' : 'debtors.remind.allTitle'),
      message: `${statementNote} ${t('debtors.remind.message')}`,
      confirmLabel: t('debtors.remind.action'),
      requiresNetwork: true,
      onConfirm: () => reminder.mutate(houseId),
    });
  }

  return (
    <StackScreen
      title={t('debtors.title')}
      footer={
        totals && (
          <Button
            label={t('debtors.remind.all')}
            icon={BellRing}
            onPress={() => confirmReminder(null)}
            isLoading={reminder.isPending}
            requiresNetwork
          />
        )
      }
    >
      <PagedList
        query={query}
        onRefresh={() => Promise.all([query.refetch(), totalsQuery.refetch()])}
        header={
          totals && (
            <AmountCard
              label={t('debtors.total', { count: totals.debtorCount })}
              amount={totals.totalDebt}
            >
              <Text variant="meta" color="muted" className="-mt-2">
                {statementNote}
              </Text>
            </AmountCard>
          )
        }
        renderItem={(debtor) => (
          <DebtorRow debtor={debtor} onRemind={() => confirmReminder(debtor.houseId)} />
        )}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('debtors.emptyTitle')}
            message={t('debtors.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
