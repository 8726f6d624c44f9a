import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/actions/MenuButton';
import { useDeleteCamera } from '@/hooks/cameras/useCameras';
import type { CameraResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

export function CameraMenuButton({ camera }: { camera: CameraResponse }) {
  const { t } = useTranslation();
  const deletion = useDeleteCamera(camera.id);

  function confirmDeletion(): void {
    showConfirmation({
      title: t('cameras.delete.title'),
      message: t('cameras.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: deletion.mutate,
    });
  }

  return (
    <MenuButton
      title={camera.name}
      isLoading={deletion.isPending}
      items={[
        {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => router.push(`/cameras/${camera.id}/edit`),
        },
        { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}
