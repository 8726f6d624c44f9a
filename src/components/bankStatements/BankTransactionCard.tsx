import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import { Notice } from '@/components/ui/states/Notice';
import { useCalendar } from '@/hooks/useCalendar';
import type { BankTransactionResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

import { AssignmentActions } from './AssignmentActions';
import { UndoTransactionButton } from './UndoTransactionButton';

export function BankTransactionCard({ transaction }: { transaction: BankTransactionResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { reason, similarPaymentId, payments } = transaction;
  const isUnmatched = transaction.status === 'unmatched';
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="heading">
          {formatMoney(isUnmatched ? transaction.unpostedAmount : transaction.amount)}
        </Text>
        <Text variant="meta" color="muted">
          {joinMeta(transaction.payerName, calendar.formatDate(transaction.paidOn))}
        </Text>
      </View>
      {!!transaction.purpose && <Text selectable>{transaction.purpose}</Text>}
      {payments.map(({ id, houseNumber, amount }) => (
        <Notice
          key={id}
          icon={CircleCheck}
          tone="success"
          message={joinMeta(t('common.house', { number: houseNumber }), formatMoney(amount))}
          onPress={() => router.push(`/payments/${id}`)}
        />
      ))}
      {isUnmatched && !!similarPaymentId && (
        <Notice
          icon={CopyCheck}
          tone="warning"
          message={t('bank.reasons.possible_duplicate')}
          onPress={() => router.push(`/payments/${similarPaymentId}`)}
        />
      )}
      {isUnmatched && !!reason && reason !== 'possible_duplicate' && (
        <Text variant="meta" color="warning">
          {t(`bank.reasons.${reason}`)}
        </Text>
      )}
      {isUnmatched ? (
        <AssignmentActions transaction={transaction} />
      ) : (
        <UndoTransactionButton transaction={transaction} />
      )}
    </Card>
  );
}
