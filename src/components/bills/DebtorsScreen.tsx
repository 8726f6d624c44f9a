import CircleCheck from 'lucide-react-native/icons/circle-check';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { PagedList } from '@/components/ui/lists/PagedList';
import { Row } from '@/components/ui/lists/Row';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useDebtors } from '@/hooks/bills/useBills';
import { useCalendar } from '@/hooks/useCalendar';
import { formatMoney } from '@/utils/money';

import { openHouseBills } from './openHouseBills';

export function DebtorsScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const query = useDebtors();
  return (
    <StackScreen title={t('bills.debtors.title')}>
      <PagedList
        query={query}
        renderItem={(debtor) => (
          <Row
            icon={House}
            title={t('common.house', { number: debtor.houseNumber })}
            meta={t('bills.debtors.overdueSince', {
              date: calendar.formatDate(debtor.oldestDueDate),
            })}
            trailing={
              <View className="max-w-[55%] items-end">
                <Text variant="label" color="danger">
                  {formatMoney(debtor.overdueAmount)}
                </Text>
                <Text variant="meta" color="muted" className="text-right">
                  {t('bills.debtors.total', { amount: formatMoney(debtor.debt) })}
                </Text>
              </View>
            }
            onPress={() => openHouseBills(debtor.houseId)}
          />
        )}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('bills.debtors.emptyTitle')}
            message={t('bills.debtors.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
