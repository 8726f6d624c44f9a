import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { CopyRow } from '@/components/ui/lists/CopyRow';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { Notice } from '@/components/ui/states/Notice';
import { useBankAccount } from '@/hooks/bankAccounts/useBankAccount';
import { useUser } from '@/hooks/useSession';

import { BankAccountForm } from './BankAccountForm';

export function BankAccountScreen() {
  const { t } = useTranslation();
  const isManager = useUser().role === 'manager';
  const query = useBankAccount();
  const title = t('bank.account.title');
  return (
    <QueryScreen title={title} query={query}>
      {(account) =>
        isManager ? (
          <BankAccountForm account={account} />
        ) : (
          <StackScreen title={title}>
            <ScrollContent>
              {account.iban ? (
                <>
                  <RowGroup>
                    {(['recipientName', 'iban', 'taxCode'] as const).map((name) => (
                      <CopyRow
                        key={name}
                        label={t(`bank.fields.${name}`)}
                        value={account[name] ?? ''}
                      />
                    ))}
                  </RowGroup>
                  <Notice icon={Info} message={t('bank.account.managerOnly')} />
                </>
              ) : (
                <EmptyState
                  icon={Landmark}
                  title={t('bank.account.emptyTitle')}
                  message={t('bank.account.managerOnly')}
                />
              )}
            </ScrollContent>
          </StackScreen>
        )
      }
    </QueryScreen>
  );
}
