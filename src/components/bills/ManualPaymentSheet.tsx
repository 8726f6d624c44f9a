import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { sumAmounts } from '@/domain/bills/billRules';
import { useBillSelection } from '@/hooks/bills/useBillSelection';
import { useManualPaymentForm } from '@/hooks/bills/usePayments';
import type { BillResponse } from '@/http/generated/api.schemas';
import { createManualPaymentBodyNoteMaxOne } from '@/http/generated/validation';
import { formatMoney } from '@/utils/money';

import { BillChecklist } from './BillChecklist';

const METHODS = ['cash', 'bank'] as const;

interface ManualPaymentSheetProps {
  bills: BillResponse[];
  onClose: () => void;
}

export function ManualPaymentSheet({ bills, onClose }: ManualPaymentSheetProps) {
  const { t } = useTranslation();
  const selection = useBillSelection(bills);
  const { selectedBills } = selection;
  const form = useManualPaymentForm(selectedBills, onClose);
  return (
    <FormSheet
      title={t('bills.manualPayment.title')}
      form={form}
      submitLabel={t('bills.manualPayment.submit', {
        amount: formatMoney(sumAmounts(selectedBills)),
      })}
      onClose={onClose}
    >
      <BillChecklist bills={bills} selection={selection} />
      <ChoiceField
        control={form.control}
        name="method"
        label={t('bills.fields.method')}
        options={METHODS.map((method) => ({ value: method, label: t(`bills.methods.${method}`) }))}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('bills.fields.note')}
        hint={t('bills.manualPayment.noteHint')}
        lengthLimit={createManualPaymentBodyNoteMaxOne}
      />
    </FormSheet>
  );
}
