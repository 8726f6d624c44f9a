import { useTranslation } from 'react-i18next';

import type { AccountRef } from '@/domain/bills/billRules';
import { ADJUSTMENT_RULES, type AdjustmentKind } from '@/domain/ledger/adjustmentKinds';
import { AMOUNT_SCHEMA, BILL_RESOURCES } from '@/hooks/bills/useBills';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { createAdjustment, reverseAdjustment } from '@/http/generated/api';
import { createAdjustmentBody } from '@/http/generated/validation';

const adjustmentSchema = createAdjustmentBody
  .pick({ effectiveOn: true, note: true })
  .extend({ amount: AMOUNT_SCHEMA });

export function useAdjustmentForm(account: AccountRef, onSuccess: () => void) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  return useApiForm({
    schema: adjustmentSchema,
    defaultValues: {
      kind: 'credit' as AdjustmentKind,
      amount: null as number | null,
      effectiveOn: calendar.getDay(),
      note: '',
    },
    submit: ({ kind, amount, ...values }) => {
      const { reason, sign } = ADJUSTMENT_RULES[kind];
      return createAdjustment({ ...account, ...values, reason, amount: sign * Number(amount) });
    },
    invalidates: BILL_RESOURCES,
    successMessage: t('ledger.adjustment.done'),
    onSuccess,
  });
}

export function useReverseAdjustment() {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (adjustmentId: string) => reverseAdjustment(adjustmentId),
    invalidates: BILL_RESOURCES,
    successMessage: t('ledger.reversal.done'),
  });
}
