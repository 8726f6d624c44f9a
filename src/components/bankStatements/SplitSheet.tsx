import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWatch, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HousePicker } from '@/components/households/HousePicker';
import { Button } from '@/components/ui/actions/Button';
import { MoneyField } from '@/components/ui/fields/MoneyField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Notice } from '@/components/ui/states/Notice';
import { useAssignTransaction } from '@/hooks/bankStatements/useBankStatements';
import { confirmDiscard } from '@/hooks/useDiscardConfirmation';
import type {
  HouseResponse,
  SuggestedHouse,
  BankTransactionResponse,
} from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';
interface SplitSheetProps {
  transaction: BankTransactionResponse;
  onClose: () => void;
}

export function SplitSheet({ transaction, onClose }: SplitSheetProps) {
  const { t } = useTranslation();
  const assignment = useAssignTransaction(transaction.id, onClose);
  const [isAddingHouse, setIsAddingHouse] = useState(false);
  const { control, formState } = useForm<{ parts: (SuggestedHouse & { amount: number | null })[] }>(
    {
      defaultValues: {
        parts: transaction.suggestions.map((house) => ({ ...house, amount: null })),
      },
    },
  );
  const { fields, append } = useFieldArray({ control, name: 'parts' });
  const parts = useWatch({ control, name: 'parts' })
    .map(({ houseId, amount }) => ({ houseId, amount: amount ?? 0 }))
    .filter(({ amount }) => amount !== 0);
  const remainder = parts.reduce((rest, { amount }) => rest - amount, transaction.unpostedAmount);
  const { isDirty } = formState;

  function addHouse({ id, address }: HouseResponse): void {
    append({ houseId: id, houseNumber: address, amount: null });
    setIsAddingHouse(false);
  }

  return (
    <Sheet
      title={t('bank.split.title', { amount: formatMoney(transaction.unpostedAmount) })}
      requiresNetwork
      onClose={() => (isDirty ? confirmDiscard(onClose) : onClose())}
    >
      {fields.map(({ id, houseNumber }, index) => (
        <MoneyField
          key={id}
          control={control}
          name={`parts.${index}.amount`}
          label={t('common.house', { number: houseNumber })}
        />
      ))}
      {isAddingHouse ? (
        <HousePicker onSelect={addHouse} />
      ) : (
        <Button
          label={t('bank.split.addHouse')}
          icon={Plus}
          variant="secondary"
          onPress={() => setIsAddingHouse(true)}
        />
      )}
      {remainder !== 0 && (
        <Notice
          icon={Info}
          message={
            Number.isNaN(remainder)
              ? t('common.validation.notNumber')
              : t('bank.split.remainder', { amount: formatMoney(remainder) })
          }
        />
      )}
      <Button
        label={t('bank.split.submit')}
        onPress={() => assignment.mutate(parts)}
        isDisabled={remainder !== 0}
        isLoading={assignment.isPending}
        requiresNetwork
      />
    </Sheet>
  );
}
