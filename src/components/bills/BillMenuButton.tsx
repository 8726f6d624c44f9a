import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { isBillDue } from '@/hooks/bills/billRules';
import { useVoidBill } from '@/hooks/bills/useBills';
import type { BillResponse } from '@/http/generated/api.schemas';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';

import { getBillName } from './billAppearance';
import { openHouseBills } from './openHouseBills';

export function BillMenuButton({ bill }: { bill: BillResponse }) {
  const { t } = useTranslation();
  const voidMutation = useVoidBill(bill.id);

  function confirmVoid(): void {
    showConfirmation({
      title: t('bills.void.title'),
      message: t('bills.void.message'),
      confirmLabel: t('bills.void.action'),
      cancelLabel: t('bills.void.cancel'),
      isDestructive: true,
      onConfirm: () => voidMutation.mutate(),
    });
  }

  function showActions(): void {
    showMenu(getBillName(bill), [
      isBillDue(bill) && {
        label: t('bills.form.editTitle'),
        icon: Pencil,
        onPress: () => router.push(`/bills/${bill.id}/edit`),
      },
      {
        label: t('bills.detail.houseBills'),
        icon: House,
        onPress: () => openHouseBills(bill.houseId),
      },
      isBillDue(bill) && {
        label: t('bills.void.action'),
        icon: Ban,
        isDestructive: true,
        onPress: confirmVoid,
      },
    ]);
  }

  return (
    <IconButton
      icon={Ellipsis}
      label={t('common.actions')}
      onPress={showActions}
      isLoading={voidMutation.isPending}
      requiresNetwork
    />
  );
}
