import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HouseField } from '@/components/households/HouseField';
import { Text } from '@/components/ui/content/Text';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { DayField } from '@/components/ui/fields/DayField';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { PickerField } from '@/components/ui/fields/PickerField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { useBillForm } from '@/hooks/bills/useBills';
import { usePeriodOptions } from '@/hooks/bills/usePeriodOptions';
import { useResetHiddenField } from '@/hooks/useResetHiddenField';
import type { BillResponse } from '@/http/generated/api.schemas';
import { createBillBody, createBillBodyLabelMaxOne } from '@/http/generated/validation';

interface BillFormScreenProps {
  bill?: BillResponse;
  initialHouseId?: string;
}

export function BillFormScreen({ bill, initialHouseId }: BillFormScreenProps) {
  const { t } = useTranslation();
  const form = useBillForm(bill, initialHouseId);
  const { control } = form;
  const hasLabel = useWatch({ control, name: 'utility' }) === 'other';
  useResetHiddenField(form, 'label', hasLabel);
  const periodOptions = usePeriodOptions(bill?.period);
  const utilityOptions = createBillBody.shape.utility.options.map((value) => ({
    value,
    label: t(`bills.utilities.${value}`),
  }));

  return (
    <FormScreen
      title={bill ? t('bills.form.editTitle') : t('bills.form.newTitle')}
      form={form}
      submitLabel={bill ? t('common.save') : t('bills.form.submit')}
    >
      {bill ? (
        <Text variant="heading">{t('common.house', { number: bill.houseNumber })}</Text>
      ) : (
        <HouseField control={control} name="houseId" label={t('bills.fields.house')} />
      )}
      <ChoiceField
        control={control}
        name="utility"
        label={t('bills.fields.utility')}
        options={utilityOptions}
      />
      {hasLabel && (
        <TextField
          control={control}
          name="label"
          label={t('bills.fields.label')}
          hint={t('bills.form.labelHint')}
          lengthLimit={createBillBodyLabelMaxOne}
        />
      )}
      <MoneyField control={control} name="amount" label={t('bills.fields.amount')} />
      <PickerField
        control={control}
        name="period"
        label={t('bills.fields.period')}
        options={periodOptions}
      />
      <DayField control={control} name="dueDate" label={t('bills.fields.dueDate')} />
    </FormScreen>
  );
}
