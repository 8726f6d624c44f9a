import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { useUndoTransaction } from '@/hooks/bankStatements/useBankStatements';
import type { BankTransactionResponse } from '@/http/generated/api.schemas';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';
export function UndoTransactionButton({ transaction }: { transaction: BankTransactionResponse }) {
  const { t } = useTranslation();
  const undo = useUndoTransaction(transaction.id);
  const isIgnored = transaction.status === 'ignored';
  const label = t(isIgnored ? 'bank.review.restore' : 'bank.review.undo');

  function requestUndo(): void {
    if (!isIgnored) {
      showConfirmation({
        title: t('bank.review.undoTitle'),
        message: t('bank.review.undoMessage'),
        confirmLabel: label,
        isDestructive: true,
        requiresNetwork: true,
        onConfirm: () => undo.mutate(false),
      });
    } else if (transaction.isPayerIgnored) {
      showMenu(label, [
        { label: t('bank.review.ignoreOnce'), onPress: () => undo.mutate(false) },
        { label: t('bank.review.restorePayer'), onPress: () => undo.mutate(true) },
      ]);
    } else {
      undo.mutate(false);
    }
  }

  return (
    <Button
      label={label}
      variant="secondary"
      isCompact
      onPress={requestUndo}
      isLoading={undo.isPending}
      requiresNetwork
    />
  );
}
