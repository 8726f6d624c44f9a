import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { StatCard } from '@/components/ui/content/StatCard';
import type { BillSummary } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';

export function BillsCard({ bills }: { bills: BillSummary }) {
  const { t } = useTranslation();

  function describeBills(): string {
    if (bills.overdueCount > 0) {
      return t('home.bills.overdue', { count: bills.overdueCount });
    }
    if (bills.dueCount === 0) {
      return t(bills.dueAmount > 0 ? 'ledger.overview.earlierDebt' : 'home.bills.nothingDue');
    }
    return bills.pendingCount === bills.dueCount
      ? t('home.bills.pending')
      : t('home.bills.due', { count: bills.dueCount });
  }

  return (
    <StatCard
      icon={Wallet}
      label={t('home.bills.label')}
      value={formatMoney(bills.dueAmount)}
      note={describeBills()}
      noteColor={bills.overdueCount > 0 ? 'danger' : 'muted'}
      onPress={() => router.push('/bills')}
    />
  );
}
