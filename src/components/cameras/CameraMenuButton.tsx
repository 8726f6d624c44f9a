import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useDeleteCamera } from '@/hooks/cameras/useCameras';
import type { CameraResponse } from '@/http/generated/api.schemas';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';

export function CameraMenuButton({ camera }: { camera: CameraResponse }) {
  const { t } = useTranslation();
  const deletion = useDeleteCamera(camera.id);

  function confirmDeletion(): void {
    showConfirmation({
      title: t('cameras.delete.title'),
      message: t('cameras.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: deletion.mutate,
    });
  }

  function openMenu(): void {
    showMenu(camera.name, [
      {
        label: t('common.edit'),
        icon: Pencil,
        onPress: () => router.push(`/cameras/${camera.id}/edit`),
      },
      { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
    ]);
  }

  return (
    <IconButton
      icon={Ellipsis}
      label={t('common.actions')}
      requiresNetwork
      isLoading={deletion.isPending}
      onPress={openMenu}
    />
  );
}
