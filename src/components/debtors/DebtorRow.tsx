import BellRing from 'lucide-react-native/icons/bell-ring';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openHouseBills } from '@/components/bills/openHouseBills';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { useCalendar } from '@/hooks/useCalendar';
import type { DebtorResponse } from '@/http/generated/api.schemas';
import { callPhone } from '@/services/phone';
import { showMenu } from '@/stores/useDialogStore';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

export function DebtorRow({ debtor, onRemind }: { debtor: DebtorResponse; onRemind: () => void }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { name, phone, remindedAt } = debtor;
  const title = t('common.house', { number: debtor.houseNumber });
  const dayCount = calendar.getMoment().diff(calendar.getMoment(debtor.oldestDueDate), 'days');

  function getStatusNote(): string | null {
    if (!debtor.hasMembers) {
      return t(debtor.isClosed ? 'ledger.account.previousOwner' : 'debtors.noApp');
    }
    return remindedAt && t('debtors.reminded', { date: calendar.formatDate(remindedAt) });
  }

  function showActions(): void {
    showMenu(joinMeta(title, name), [
      {
        label: t('bills.detail.houseBills'),
        icon: ReceiptText,
        onPress: () => openHouseBills(debtor.houseId, debtor.householdId),
      },
      !!phone && {
        label: t('households.members.call', { phone }),
        icon: Phone,
        onPress: () => callPhone(phone),
      },
      debtor.hasMembers && { label: t('debtors.remind.action'), icon: BellRing, onPress: onRemind },
    ]);
  }

  return (
    <Row
      title={title}
      meta={[name, phone, getStatusNote()].filter(Boolean).join('\n')}
      trailing={
        <View className="max-w-[50%] items-end">
          <Text variant="label" color="danger">
            {formatMoney(debtor.debt)}
          </Text>
          <Text variant="meta" color="muted" className="text-right">
            {t('debtors.age', { count: dayCount })}
          </Text>
        </View>
      }
      onPress={showActions}
    />
  );
}
