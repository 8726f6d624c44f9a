import { router } from 'expo-router';

import type { AccountRef } from '@/domain/bills/billRules';

/** Without `account`, these open the user's own house. */
export function openStatement(account?: AccountRef): void {
  router.push({ pathname: '/statement', params: { ...account } });
}

export function openInvoice(period: string, account?: AccountRef): void {
  router.push({ pathname: '/invoice', params: { period, ...account } });
}
