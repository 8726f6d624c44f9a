import CopyCheck from 'lucide-react-native/icons/copy-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sigma from 'lucide-react-native/icons/sigma';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { StatCard } from '@/components/ui/content/StatCard';
import { TileRow } from '@/components/ui/content/TileRow';
import { Notice } from '@/components/ui/states/Notice';
import type { BillImportResponse, BillingRunResponse } from '@/http/generated/api.schemas';
import { formatMoney, groupDigits } from '@/utils/money';

export type BatchPreview = BillImportResponse | BillingRunResponse;

/** The main figures of an import's or a run's preview. */
export function BatchSummary({ preview }: { preview: BatchPreview }) {
  const { t } = useTranslation();
  const { unchangedCount, creditCount } = preview;
  return (
    <>
      <TileRow>
        <StatCard
          icon={ReceiptText}
          label={t('billing.import.newBills')}
          value={groupDigits(preview.newBillCount)}
          note={t('billing.import.houseCount', { count: preview.houseCount })}
        />
        <StatCard
          icon={Sigma}
          label={t('billing.import.total')}
          value={formatMoney(preview.totalAmount)}
          note={t('billing.preview.newAmount', { amount: formatMoney(preview.newAmount) })}
        />
      </TileRow>
      {unchangedCount > 0 && (
        <Notice
          icon={CopyCheck}
          message={t('billing.import.unchangedCount', { count: unchangedCount })}
        />
      )}
      {creditCount > 0 && (
        <Notice
          icon={Undo2}
          tone="info"
          message={t('billing.preview.credits', { amount: formatMoney(preview.creditAmount) })}
        />
      )}
    </>
  );
}
