import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { IconButton } from '@/components/ui/actions/IconButton';
import { SegmentedControl } from '@/components/ui/actions/SegmentedControl';
import { PagedList } from '@/components/ui/lists/PagedList';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { DetailSkeleton } from '@/components/ui/states/DetailSkeleton';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useBankTransactions } from '@/hooks/bankStatements/useBankStatements';
import { BankTransactionStatus } from '@/http/generated/api.schemas';

import { BankTransactionCard } from './BankTransactionCard';

export function BankTransactionsScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<BankTransactionStatus>('unmatched');
  const query = useBankTransactions(status);
  const options = Object.values(BankTransactionStatus).map((value) => ({
    value,
    label: t(`bank.statuses.${value}`),
  }));
  return (
    <StackScreen
      title={t('bank.review.title')}
      action={
        <IconButton
          icon={Landmark}
          label={t('bank.account.title')}
          onPress={() => router.push('/bank-account')}
        />
      }
      footer={
        <Button
          label={t('bank.import.title')}
          icon={FileUp}
          onPress={() => router.push('/bank-statements/import')}
          requiresNetwork
        />
      }
    >
      <PagedList
        query={query}
        layout="cards"
        skeleton={<DetailSkeleton />}
        header={<SegmentedControl options={options} value={status} onChange={setStatus} />}
        renderItem={(transaction) => <BankTransactionCard transaction={transaction} />}
        empty={
          <EmptyState
            icon={Landmark}
            title={t('bank.review.emptyTitle')}
            message={t(`bank.review.empty.${status}`)}
          />
        }
      />
    </StackScreen>
  );
}
