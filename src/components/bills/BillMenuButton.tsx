import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/actions/MenuButton';
import { useVoidBill } from '@/hooks/bills/useBills';
import type { BillResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

import { getBillName } from './billAppearance';
import { openHouseBills } from './openHouseBills';

export function BillMenuButton({ bill }: { bill: BillResponse }) {
  const { t } = useTranslation();
  const voidMutation = useVoidBill(bill.id);
  const isLive = bill.status !== 'void';

  function confirmVoid(): void {
    showConfirmation({
      title: t('bills.void.title'),
      message: t(bill.paidAmount > 0 ? 'bills.void.paidMessage' : 'bills.void.message'),
      confirmLabel: t('bills.void.action'),
      cancelLabel: t('bills.void.cancel'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => voidMutation.mutate(),
    });
  }

  return (
    <MenuButton
      title={getBillName(bill)}
      isLoading={voidMutation.isPending}
      items={[
        isLive && {
          label: t('bills.form.editTitle'),
          icon: Pencil,
          onPress: () => router.push(`/bills/${bill.id}/edit`),
        },
        {
          label: t('bills.detail.houseBills'),
          icon: House,
          onPress: () => openHouseBills(bill.houseId),
        },
        isLive && {
          label: t('bills.void.action'),
          icon: Ban,
          isDestructive: true,
          onPress: confirmVoid,
        },
      ]}
    />
  );
}
