import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HousePickerSheet } from '@/components/households/HousePickerSheet';
import { Button } from '@/components/ui/actions/Button';
import {
  useIgnoreTransaction,
  useAssignTransaction,
} from '@/hooks/bankStatements/useBankStatements';
import type { BankTransactionResponse } from '@/http/generated/api.schemas';
import { showMenu } from '@/stores/useDialogStore';

import { SplitSheet } from './SplitSheet';

export function AssignmentActions({ transaction }: { transaction: BankTransactionResponse }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'house' | 'split'>();
  const {
    id,
    suggestions,
    closedAccountId,
    similarPaymentId,
    unpostedAmount: amount,
  } = transaction;
  const assignment = useAssignTransaction(id);
  const ignoring = useIgnoreTransaction(id);
  const isClearMatch =
    suggestions.length === 1 &&
    !similarPaymentId &&
    !closedAccountId &&
    transaction.reason !== 'before_opening';
  const buttonProps = {
    isCompact: true,
    requiresNetwork: true,
    isDisabled: assignment.isPending || ignoring.isPending,
  };

  function showIgnoreMenu(): void {
    showMenu(t('bank.review.ignore'), [
      {
        label: t(similarPaymentId ? 'bank.review.ignoreRecorded' : 'bank.review.ignoreOnce'),
        requiresNetwork: true,
        onPress: () => ignoring.mutate(false),
      },
      !!transaction.payerName && {
        label: t('bank.review.ignorePayer', { name: transaction.payerName }),
        isDestructive: true,
        requiresNetwork: true,
        onPress: () => ignoring.mutate(true),
      },
    ]);
  }

  return (
    <View className="gap-2">
      {suggestions.map(({ houseId, houseNumber: number }) => (
        <Fragment key={houseId}>
          <Button
            {...buttonProps}
            label={t('bank.review.assign', { number })}
            variant={isClearMatch ? 'primary' : 'outline'}
            onPress={() => assignment.mutate([{ houseId, amount }])}
          />
          {!!closedAccountId && (
            <Button
              {...buttonProps}
              label={t('bank.review.assignToSeller')}
              variant="outline"
              onPress={() => assignment.mutate([{ houseId, amount, householdId: closedAccountId }])}
            />
          )}
        </Fragment>
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          label={t('bank.review.chooseHouse')}
          variant="secondary"
          className="grow"
          onPress={() => setSheet('house')}
        />
        <Button
          {...buttonProps}
          label={t('bank.review.split')}
          variant="secondary"
          className="grow"
          onPress={() => setSheet('split')}
        />
        <Button
          {...buttonProps}
          label={t('bank.review.ignore')}
          variant="secondary"
          className="grow"
          onPress={showIgnoreMenu}
        />
      </View>
      {sheet === 'house' && (
        <HousePickerSheet
          title={t('bank.review.chooseHouse')}
          onSelect={(house) => assignment.mutate([{ houseId: house.id, amount }])}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'split' && (
        <SplitSheet transaction={transaction} onClose={() => setSheet(undefined)} />
      )}
    </View>
  );
}
