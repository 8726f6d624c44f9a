import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { BillRow } from '@/components/bills/BillRow';
import { ManualPaymentButton } from '@/components/payments/ManualPaymentButton';
import { IconButton } from '@/components/ui/actions/IconButton';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useTownBills } from '@/hooks/bills/useBills';
import { useCalendar } from '@/hooks/useCalendar';
import type { HouseAccountResponse } from '@/http/generated/api.schemas';

import { AccountSummary } from './AccountSummary';
import { InvoiceLink } from './InvoiceLink';

interface HouseAccountProps {
  account: HouseAccountResponse;
  onRefresh: () => Promise<unknown>;
}

export function HouseAccount({ account, onRefresh }: HouseAccountProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { houseId, householdId, isClosed } = account;
  const accountRef = { houseId, householdId };
  const billsQuery = useTownBills(accountRef);
  const createAction = {
    label: t('bills.form.newTitle'),
    icon: Plus,
    onPress: () => router.push({ pathname: '/bills/new', params: { houseId } }),
    requiresNetwork: true,
  };

  return (
    <StackScreen
      title={t('common.house', { number: account.houseNumber })}
      action={!isClosed && <IconButton {...createAction} />}
      footer={<ManualPaymentButton account={accountRef} amount={account.balance} />}
    >
      <PagedList
        query={billsQuery}
        onRefresh={() => Promise.all([billsQuery.refetch(), onRefresh()])}
        header={<AccountSummary account={account} />}
        getSectionLabel={(bill) => calendar.formatMonth(bill.period)}
        renderSectionAction={(bill) => <InvoiceLink period={bill.period} account={accountRef} />}
        renderItem={(bill) => <BillRow bill={bill} />}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('bills.empty.title')}
            message={t('bills.empty.house')}
          />
        }
      />
    </StackScreen>
  );
}
