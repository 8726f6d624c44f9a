import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarChart } from '@/components/ui/content/BarChart';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { formatChange, formatQuantity, formatRate } from '@/domain/bills/arithmetic';
import type { Bill } from '@/hooks/bills/useBills';
import { useCalendar } from '@/hooks/useCalendar';
import type { BillDetailResponse } from '@/http/generated/api.schemas';
import { capitalizeText } from '@/utils/dates';
import { formatMoney, groupDigits } from '@/utils/money';
import { joinMeta } from '@/utils/text';

type Term = NonNullable<BillDetailResponse['calculation']>[number];

/** How a bill's amount came about, and the same service in earlier months. */
export function BillCalculation({ bill }: { bill: Bill }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const terms = bill.calculation ?? [];
  const [previous] = bill.history ?? [];
  const change = previous && formatChange(bill.amount, previous.amount);
  const bars = [bill, ...(bill.history ?? [])].reverse().map(({ period, amount }) => ({
    value: amount,
    label: capitalizeText(calendar.getMoment(period).format('MMM')),
    valueLabel: groupDigits(Math.round(amount / 100)),
    description: `${calendar.formatMonth(period)}: ${formatMoney(amount)}`,
  }));

  function describeTerm({ quantity, unit, rate }: Term): string {
    return unit
      ? `${formatQuantity(quantity)} ${t(`billing.units.${unit}`)} × ${formatRate(rate)}`
      : t('billing.calculation.fixed', { rate: formatRate(rate) });
  }

  function renderReadings(term: Term, index: number) {
    const { meterName, zone, previousValue, value, isDialChanged } = term;
    return (
      value !== null && (
        <DetailRow
          key={index}
          label={joinMeta(
            meterName ?? t('billing.calculation.readings'),
            zone && t(`meters.zones.${zone}`),
            isDialChanged && t('billing.calculation.dialChanged'),
          )}
          value={`${previousValue ? formatQuantity(previousValue) : '—'} – ${formatQuantity(value)}`}
        />
      )
    );
  }

  return (
    <>
      <RowGroup label={t('billing.calculation.title')}>
        {terms.length > 0 && (
          <Text variant="label" className="p-4">
            {terms.map(describeTerm).join(' + ')}
          </Text>
        )}
        {terms.map(renderReadings)}
        {terms.length > 0 && (
          <Row title={t('billing.tariffs.title')} onPress={() => router.push('/tariffs')} />
        )}
      </RowGroup>
      <RowGroup label={t('billing.calculation.history')}>
        {previous && (
          <View className="gap-3 p-4">
            <Text variant="meta" color="muted">
              {joinMeta(
                `${calendar.formatMonth(previous.period)}: ${formatMoney(previous.amount)}`,
                change && t('billing.calculation.change', { change }),
              )}
            </Text>
            <BarChart bars={bars} />
          </View>
        )}
      </RowGroup>
    </>
  );
}
