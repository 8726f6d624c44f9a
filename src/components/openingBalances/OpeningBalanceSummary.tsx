import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import { useTranslation } from 'react-i18next';

import { StatCard } from '@/components/ui/content/StatCard';
import { TileRow } from '@/components/ui/content/TileRow';
import { Notice } from '@/components/ui/states/Notice';
import type { OpeningBalanceImportResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';

export function OpeningBalanceSummary({ preview }: { preview: OpeningBalanceImportResponse }) {
  const { t } = useTranslation();
  return (
    <>
      <TileRow>
        <StatCard
          icon={ClockAlert}
          label={t('openingBalances.debts')}
          value={formatMoney(preview.debtAmount)}
          note={t('openingBalances.houseCount', { count: preview.debtCount })}
        />
        <StatCard
          icon={ArrowDownLeft}
          label={t('openingBalances.credits')}
          value={formatMoney(preview.creditAmount)}
          note={t('openingBalances.houseCount', { count: preview.creditCount })}
        />
      </TileRow>
      {preview.unchangedCount > 0 && (
        <Notice
          icon={CopyCheck}
          message={t('openingBalances.unchanged', { total: preview.unchangedCount })}
        />
      )}
    </>
  );
}
