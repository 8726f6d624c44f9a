import type { TFunction } from 'i18next';

import { joinMeta } from '@/utils/text';

/** Names the house, or the common area, that a piece of work is at. */
export function describeLocation(
  t: TFunction,
  { houseNumber, location }: { houseNumber: string | null; location?: string | null },
): string {
  const house = houseNumber && t('common.house', { number: houseNumber });
  return joinMeta(house, location) || t('serviceRequests.commonArea');
}
