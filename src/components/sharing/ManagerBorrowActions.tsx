import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { useSetBorrowStatus } from '@/hooks/sharing/useBorrows';
import type { BorrowResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

import { BorrowReasonSheet, type ReasonAction } from './BorrowReasonSheet';

/** The actions on a requested or approved borrow. */
export function ManagerBorrowActions({ borrow }: { borrow: BorrowResponse }) {
  const { t } = useTranslation();
  const setStatus = useSetBorrowStatus(borrow.id);
  const [reasonAction, setReasonAction] = useState<ReasonAction>();
  const isRequested = borrow.status === 'requested';

  function confirmReturn(): void {
    showConfirmation({
      title: t('sharing.actions.returnTitle'),
      message: t('sharing.actions.returnMessage'),
      confirmLabel: t('sharing.actions.return'),
      requiresNetwork: true,
      onConfirm: () => setStatus.mutate('returned'),
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {borrow.canCancel && (
        <Button
          label={t(isRequested ? 'sharing.actions.reject' : 'sharing.actions.cancel')}
          variant="secondary"
          requiresNetwork
          onPress={() => setReasonAction(isRequested ? 'reject' : 'cancel')}
          className="grow"
        />
      )}
      {(isRequested || borrow.canReturn) && (
        <Button
          label={t(isRequested ? 'sharing.actions.approve' : 'sharing.actions.return')}
          isDisabled={borrow.hasConflict || borrow.awaitsReturn}
          isLoading={setStatus.isPending}
          requiresNetwork
          onPress={isRequested ? () => setStatus.mutate('approved') : confirmReturn}
          className="grow-[2]"
        />
      )}
      {reasonAction && (
        <BorrowReasonSheet
          borrowId={borrow.id}
          action={reasonAction}
          onClose={() => setReasonAction(undefined)}
        />
      )}
    </View>
  );
}
