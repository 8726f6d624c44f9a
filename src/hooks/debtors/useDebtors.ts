import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listDebtors, remindDebtors } from '@/http/generated/api';
import { showToast } from '@/stores/useToastStore';

export function useDebtors() {
  return usePagedQuery({
    queryKey: ['bills', 'debtors'],
    fetchPage: async (pageParams) => {
      const { items, nextCursor } = await listDebtors(pageParams);
      return { nextCursor, items: items.map((debtor) => ({ ...debtor, id: debtor.householdId })) };
    },
  });
}

/** Every page carries the totals of the whole list. */
export function useDebtTotals() {
  return useScreenQuery({
    queryKey: ['bills', 'debtTotals'],
    queryFn: () => listDebtors({ limit: 1 }),
  });
}

/** Takes a house id, or null for every debtor. */
export function useRemindDebtors() {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (houseId: string | null) => remindDebtors({ houseId }),
    invalidates: ['bills'],
    onSuccess: (counts) =>
      showToast(
        counts.unreachableCount > 0
          ? t('debtors.remind.partlyDone', { ...counts })
          : t('debtors.remind.done'),
      ),
  });
}
