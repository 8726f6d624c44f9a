import { DetailRow } from '@/components/ui/content/DetailRow';
import { Text } from '@/components/ui/content/Text';
import { formatMoney } from '@/utils/money';

import { describeBalance } from './billAppearance';

/** The result at the end of a RowGroup of figures. */
export function BalanceRow({ balance }: { balance: number }) {
  const { label, amount } = describeBalance(balance);
  return (
    <DetailRow
      label={label}
      value={
        <Text variant="heading" color={balance < 0 ? 'success' : undefined} className="shrink">
          {formatMoney(amount)}
        </Text>
      }
    />
  );
}
