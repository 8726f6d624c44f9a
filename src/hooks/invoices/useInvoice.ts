import type { AccountRef } from '@/domain/bills/billRules';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getInvoice } from '@/http/generated/api';

export function useInvoice({ houseId, householdId }: AccountRef, period: string) {
  return useScreenQuery({
    queryKey: ['bills', 'invoice', { houseId, householdId, period }],
    queryFn: () => getInvoice(houseId, { householdId, period }),
  });
}
