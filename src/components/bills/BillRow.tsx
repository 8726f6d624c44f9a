import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { getUnpaidAmount, isBillOpen } from '@/domain/bills/billRules';
import { useCalendar } from '@/hooks/useCalendar';
import type { BillResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';

import { BILL_STATUS_TONES, getBillName, UTILITY_TILES } from './billAppearance';

interface BillRowProps {
  bill: BillResponse;
  /** Titles the row by its house, for a list of the whole town. */
  showsHouse?: boolean;
}

export function BillRow({ bill, showsHouse }: BillRowProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const name = getBillName(bill);
  const date = calendar.formatDate(bill.paidAt ?? bill.dueDate);
  const isPartlyPaid = isBillOpen(bill) && bill.paidAmount > 0;
  const notes = [
    showsHouse ? name : t(`bills.statusNotes.${bill.status}`, { date }),
    isPartlyPaid && t('bills.unpaidRest', { amount: formatMoney(getUnpaidAmount(bill)) }),
  ];
  return (
    <Row
      {...UTILITY_TILES[bill.utility]}
      title={showsHouse ? t('common.house', { number: bill.houseNumber }) : name}
      titleLines={2}
      meta={notes.filter(Boolean).join('\n')}
      metaLines={isPartlyPaid ? 4 : 2}
      trailing={
        <View className="max-w-[45%] items-end gap-0.5">
          <Text variant="label">{formatMoney(bill.amount)}</Text>
          <Badge label={t(`bills.statuses.${bill.status}`)} tone={BILL_STATUS_TONES[bill.status]} />
        </View>
      }
      onPress={() => router.push(`/bills/${bill.id}`)}
    />
  );
}
