import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CollapsedRows } from '@/components/spreadsheets/CollapsedRows';
import { StatCard } from '@/components/ui/content/StatCard';
import { Row } from '@/components/ui/lists/Row';
import { Notice } from '@/components/ui/states/Notice';
import type { StatementImportResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';

export function StatementImportSummary({ preview }: { preview: StatementImportResponse }) {
  const { t } = useTranslation();
  const skippedCounts = (['duplicateCount', 'debitCount', 'ignoredCount'] as const).filter(
    (name) => preview[name] > 0,
  );
  return (
    <>
      <View className="flex-row gap-2">
        <StatCard
          icon={CircleCheck}
          label={t('bank.import.posted')}
          value={formatMoney(preview.postedAmount)}
          note={t('bank.import.payments', { total: preview.postedCount })}
        />
        <StatCard
          icon={CircleQuestionMark}
          label={t('bank.statuses.unmatched')}
          value={formatMoney(preview.unmatchedAmount)}
          note={t('bank.import.payments', { total: preview.unmatchedCount })}
        />
      </View>
      {skippedCounts.length > 0 && (
        <Notice
          icon={CopyCheck}
          message={skippedCounts
            .map((name) => t(`bank.import.${name}`, { total: preview[name] }))
            .join(' ')}
        />
      )}
      {(['posted', 'unmatched'] as const).map((group) => (
        <CollapsedRows
          key={group}
          label={t(group === 'posted' ? 'bank.import.posted' : 'bank.statuses.unmatched')}
          totalCount={preview[`${group}Count`]}
        >
          {preview[`${group}Credits`].map(({ row, houseNumber, payerName, purpose, amount }) => (
            <Row
              key={row}
              title={houseNumber ? t('common.house', { number: houseNumber }) : payerName}
              meta={purpose}
              metaLines={2}
              value={formatMoney(amount)}
            />
          ))}
        </CollapsedRows>
      ))}
    </>
  );
}
