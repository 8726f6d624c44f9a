import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Diff from 'lucide-react-native/icons/diff';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBillName, getCreditName, UTILITY_TILES } from '@/components/bills/billAppearance';
import { Text } from '@/components/ui/content/Text';
import { Row, type RowProps } from '@/components/ui/lists/Row';
import { useReverseAdjustment } from '@/hooks/ledger/useAdjustments';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsOffice } from '@/hooks/useSession';
import type { StatementEntry } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';
import { formatMoney } from '@/utils/money';

export function StatementRow({ entry }: { entry: StatementEntry }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOffice = useIsOffice();
  const reversal = useReverseAdjustment();
  const { type, recordId, utility, period, amount, isReversed } = entry;

  function confirmReversal(): void {
    showConfirmation({
      title: t('ledger.reversal.title', { name: getCreditName(entry) }),
      message: t(
        entry.reason === 'transfer' ? 'ledger.reversal.transferMessage' : 'ledger.reversal.message',
      ),
      confirmLabel: t('ledger.reversal.confirm'),
      cancelLabel: t('ledger.reversal.cancel'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => reversal.mutate(recordId),
    });
  }

  function getRowProps(): RowProps {
    if (utility && period) {
      return {
        ...UTILITY_TILES[utility],
        title: getBillName({ utility, label: entry.label }),
        meta: calendar.formatMonth(period),
        onPress: () => router.push(`/bills/${recordId}`),
      };
    }
    const title = getCreditName(entry);
    const meta = entry.note;
    const openPayment = entry.method ? () => router.push(`/payments/${recordId}`) : undefined;
    if (type === 'payment') {
      return { icon: ArrowDownLeft, tone: 'success', title, meta, onPress: openPayment };
    }
    if (type === 'adjustment') {
      return {
        icon: Diff,
        title,
        meta,
        onPress: isOffice && !isReversed ? confirmReversal : undefined,
      };
    }
    return { icon: Undo2, title: t('ledger.reversal.entry'), meta: title, onPress: openPayment };
  }

  return (
    <Row
      {...getRowProps()}
      titleLines={2}
      metaLines={2}
      trailing={
        <View className="max-w-[45%] items-end">
          <Text variant="label" color={amount < 0 && !isReversed ? 'success' : undefined}>
            {formatMoney(amount)}
          </Text>
          <Text variant="meta" color="muted">
            = {formatMoney(entry.balance)}
          </Text>
        </View>
      }
    />
  );
}
