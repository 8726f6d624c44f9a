import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { getBillName, UTILITY_TILES } from '@/components/bills/billAppearance';
import { CollapsedRows } from '@/components/spreadsheets/CollapsedRows';
import { Row } from '@/components/ui/lists/Row';
import { formatChange } from '@/domain/bills/arithmetic';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

import type { BatchPreview } from './BatchSummary';

/** A preview's corrections, and its services and unusual houses beside last month's. */
export function BatchComparison({ preview }: { preview: BatchPreview }) {
  const { t } = useTranslation();
  const { correctionCount, unusualHouseCount, services } = preview;

  function describeLastMonth(amount: number, previousAmount: number): string {
    return previousAmount === 0
      ? t('billing.preview.notBilledBefore')
      : joinMeta(
          t('billing.preview.lastMonth', { amount: formatMoney(previousAmount) }),
          formatChange(amount, previousAmount),
        );
  }

  return (
    <>
      <CollapsedRows label={t('billing.preview.services')} totalCount={services.length}>
        {services.map((service, index) => (
          <Row
            key={index}
            {...UTILITY_TILES[service.utility]}
            title={getBillName(service)}
            meta={describeLastMonth(service.amount, service.previousAmount)}
            value={formatMoney(service.amount)}
          />
        ))}
      </CollapsedRows>
      <CollapsedRows
        label={t('billing.preview.unusualHouses', { houseCount: unusualHouseCount })}
        totalCount={unusualHouseCount}
      >
        {preview.unusualHouses.map(({ houseId, houseNumber, amount, previousAmount }) => (
          <Row
            key={houseId}
            icon={amount > previousAmount ? TrendingUp : TrendingDown}
            tone="warning"
            title={t('common.house', { number: houseNumber })}
            meta={describeLastMonth(amount, previousAmount)}
            value={formatMoney(amount)}
            onPress={() => router.push(`/houses/${houseId}`)}
          />
        ))}
      </CollapsedRows>
      <CollapsedRows
        label={t('billing.import.correctionCount', { count: correctionCount })}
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
            meta={t('billing.import.correction', {
              previousAmount: formatMoney(correction.previousAmount),
              amount: formatMoney(correction.amount),
            })}
          />
        ))}
      </CollapsedRows>
    </>
  );
}
