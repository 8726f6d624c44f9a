import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/actions/Button';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { AMOUNT_SCHEMA } from '@/hooks/bills/useBills';
import { createResolver } from '@/services/validation';

const SCHEMA = z.object({ amount: AMOUNT_SCHEMA });

interface TransferAmountSheetProps {
  amount: number | null;
  onChange: (amount: number) => void;
  onClose: () => void;
}

export function TransferAmountSheet({ amount, onChange, onClose }: TransferAmountSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<{ amount: number | null }>({
    defaultValues: { amount },
    resolver: createResolver(SCHEMA),
  });
  const applyAmount = handleSubmit((values) => {
    onChange(Number(values.amount));
    onClose();
  });
  return (
    <Sheet title={t('bank.transfer.changeAmount')} onClose={onClose}>
      <MoneyField
        control={control}
        name="amount"
        label={t('bills.fields.amount')}
        hint={t('bank.transfer.amountHint')}
      />
      <Button label={t('common.done')} onPress={() => void applyAmount()} />
    </Sheet>
  );
}
