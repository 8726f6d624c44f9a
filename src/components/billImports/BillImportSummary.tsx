import CopyCheck from 'lucide-react-native/icons/copy-check';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sigma from 'lucide-react-native/icons/sigma';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBillName } from '@/components/bills/billAppearance';
import { CollapsedRows } from '@/components/spreadsheets/CollapsedRows';
import { StatCard } from '@/components/ui/content/StatCard';
import { Row } from '@/components/ui/lists/Row';
import { Notice } from '@/components/ui/states/Notice';
import type { BillImportResponse } from '@/http/generated/api.schemas';
import { formatMoney, groupDigits } from '@/utils/money';
import { joinMeta } from '@/utils/text';

export function BillImportSummary({ preview }: { preview: BillImportResponse }) {
  const { t } = useTranslation();
  const { correctionCount, unchangedCount } = preview;
  return (
    <>
      <View className="flex-row gap-2">
        <StatCard
          icon={ReceiptText}
          label={t('bills.import.newBills')}
          value={groupDigits(preview.newBillCount)}
          note={t('bills.import.houseCount', { count: preview.houseCount })}
        />
        <StatCard
          icon={Sigma}
          label={t('bills.import.total')}
          value={formatMoney(preview.totalAmount)}
          note={t('bills.import.totalNote')}
        />
      </View>
      {unchangedCount > 0 && (
        <Notice
          icon={CopyCheck}
          message={t('bills.import.unchangedCount', { count: unchangedCount })}
        />
      )}
      <CollapsedRows
        label={t('bills.import.correctionCount', { count: correctionCount })}
        totalCount={correctionCount}
      >
        {preview.corrections.map((correction, index) => (
          <Row
            key={index}
            icon={Pencil}
            tone="info"
            title={joinMeta(
              t('common.house', { number: correction.houseNumber }),
              getBillName(correction),
            )}
            meta={t('bills.import.correction', {
              previousAmount: formatMoney(correction.previousAmount),
              amount: formatMoney(correction.amount),
            })}
          />
        ))}
      </CollapsedRows>
    </>
  );
}
