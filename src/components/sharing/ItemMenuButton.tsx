import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/actions/MenuButton';
import { useSetItemActive } from '@/hooks/sharing/useSharedItems';
import type { SharedItemResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

export function ItemMenuButton({ item }: { item: SharedItemResponse }) {
  const { t } = useTranslation();
  const setActive = useSetItemActive(item.id);

  function confirmDeactivation(): void {
    showConfirmation({
      title: t('sharing.item.retireTitle'),
      message: t('sharing.item.retireMessage'),
      confirmLabel: t('sharing.item.retire'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => setActive.mutate(false),
    });
  }

  return (
    <MenuButton
      title={item.name}
      isLoading={setActive.isPending}
      items={[
        {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => router.push(`/sharing/${item.id}/edit`),
        },
        item.active && {
          label: t('sharing.item.retire'),
          icon: Archive,
          isDestructive: true,
          onPress: confirmDeactivation,
        },
        !item.active && {
          label: t('sharing.item.restore'),
          icon: ArchiveRestore,
          onPress: () => setActive.mutate(true),
        },
      ]}
    />
  );
}
