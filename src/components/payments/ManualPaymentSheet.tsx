import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { DayField } from '@/components/ui/fields/DayField';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import { type ManualPaymentDraft, useManualPaymentForm } from '@/hooks/payments/usePayments';
import { useCalendar } from '@/hooks/useCalendar';
import { createManualPaymentBodyNoteMaxOne } from '@/http/generated/validation';
import { formatMoney } from '@/utils/money';

const METHODS = ['cash', 'bank'] as const;

interface ManualPaymentSheetProps {
  draft: ManualPaymentDraft;
  onClose: () => void;
}

export function ManualPaymentSheet({ draft, onClose }: ManualPaymentSheetProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const form = useManualPaymentForm(draft, onClose);
  const { control } = form;
  const amount = useWatch({ control, name: 'amount' });
  return (
    <FormSheet
      title={t('payments.manualPayment.title')}
      form={form}
      submitLabel={t('payments.manualPayment.submit', { amount: formatMoney(amount || 0) })}
      onClose={onClose}
    >
      <MoneyField
        control={control}
        name="amount"
        label={t('bills.fields.amount')}
        hint={t(
          draft.billId ? 'payments.manualPayment.billHint' : 'payments.manualPayment.houseHint',
        )}
      />
      <ChoiceField
        control={control}
        name="method"
        label={t('bills.fields.method')}
        options={METHODS.map((method) => ({ value: method, label: t(`bills.methods.${method}`) }))}
      />
      <DayField
        control={control}
        name="paidOn"
        label={t('bills.fields.paidAt')}
        maxDay={calendar.getDay()}
      />
      <TextField
        control={control}
        name="note"
        label={t('bills.fields.note')}
        hint={t('payments.manualPayment.noteHint')}
        lengthLimit={createManualPaymentBodyNoteMaxOne}
      />
    </FormSheet>
  );
}
