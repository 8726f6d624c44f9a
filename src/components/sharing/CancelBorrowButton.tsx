import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { useSetBorrowStatus } from '@/hooks/sharing/useBorrows';
import type { BorrowResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

export function CancelBorrowButton({ borrow }: { borrow: BorrowResponse }) {
  const { t } = useTranslation();
  const setStatus = useSetBorrowStatus(borrow.id);
  return (
    <Button
      label={t('sharing.actions.cancel')}
      variant="secondary"
      isLoading={setStatus.isPending}
      requiresNetwork
      onPress={() =>
        showConfirmation({
          title: t('sharing.actions.cancelTitle'),
          message: borrow.itemName,
          confirmLabel: t('sharing.actions.cancel'),
          cancelLabel: t('sharing.actions.keep'),
          isDestructive: true,
          requiresNetwork: true,
          onConfirm: () => setStatus.mutate('cancelled'),
        })
      }
    />
  );
}
