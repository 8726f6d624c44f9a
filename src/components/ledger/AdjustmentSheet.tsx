import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { DayField } from '@/components/ui/fields/DayField';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormSheet } from '@/components/ui/overlays/FormSheet';
import type { AccountRef } from '@/domain/bills/billRules';
import { ADJUSTMENT_KINDS } from '@/domain/ledger/adjustmentKinds';
import { useAdjustmentForm } from '@/hooks/ledger/useAdjustments';
import { useCalendar } from '@/hooks/useCalendar';
import { createAdjustmentBodyNoteMaxOne } from '@/http/generated/validation';

export function AdjustmentSheet({
  account,
  onClose,
}: {
  account: AccountRef;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const form = useAdjustmentForm(account, onClose);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  return (
    <FormSheet
      title={t('ledger.adjustment.title')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('ledger.adjustment.reason')}
        hint={t(`ledger.adjustment.effects.${kind}`)}
        options={ADJUSTMENT_KINDS.map((value) => ({
          value,
          label: t(`ledger.adjustment.kinds.${value}`),
        }))}
      />
      <MoneyField control={control} name="amount" label={t('bills.fields.amount')} />
      <DayField
        control={control}
        name="effectiveOn"
        label={t('bills.fields.date')}
        maxDay={calendar.getDay()}
      />
      <TextField
        control={control}
        name="note"
        label={t('bills.fields.note')}
        hint={t('ledger.adjustment.noteHint')}
        lengthLimit={createAdjustmentBodyNoteMaxOne}
      />
    </FormSheet>
  );
}
