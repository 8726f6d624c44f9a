import type { TFunction } from 'i18next';

import { formatMoney } from '@/utils/money';

export function describePrice(t: TFunction, kopecks: number | null): string {
  return kopecks === null ? t('serviceOrders.onRequest') : formatMoney(kopecks);
}
