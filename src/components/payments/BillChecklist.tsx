import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';

import { getBillName } from '@/components/bills/billAppearance';
import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { getUnpaidAmount } from '@/domain/bills/billRules';
import type { BillSelection } from '@/hooks/payments/useBillSelection';
import { useCalendar } from '@/hooks/useCalendar';
import type { BillResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

interface BillChecklistProps {
  bills: BillResponse[];
  selection: BillSelection;
}

export function BillChecklist({ bills, selection }: BillChecklistProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return (
    <RowGroup>
      {bills.map((bill) => {
        const isSelected = selection.selectedBills.includes(bill);
        return (
          <Touchable
            key={bill.id}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => selection.toggleBill(bill)}
          >
            <Row
              leading={
                <Icon
                  icon={isSelected ? SquareCheck : Square}
                  size={24}
                  color={isSelected ? 'foreground' : 'muted'}
                />
              }
              title={getBillName(bill)}
              meta={joinMeta(calendar.formatMonth(bill.period), t(`bills.statuses.${bill.status}`))}
              trailing={<Text variant="label">{formatMoney(getUnpaidAmount(bill))}</Text>}
            />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
