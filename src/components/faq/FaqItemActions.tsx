import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { IconButton } from '@/components/ui/actions/IconButton';
import { useDeleteFaqItem } from '@/hooks/faq/useFaq';
import { showConfirmation } from '@/stores/useDialogStore';

export function FaqItemActions({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const deleteItem = useDeleteFaqItem();

  function confirmDeletion(): void {
    showConfirmation({
      title: t('faq.delete.title'),
      message: t('faq.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => deleteItem.mutate(itemId),
    });
  }

  return (
    <View className="flex-row items-center justify-between gap-2">
      <Button
        label={t('common.edit')}
        icon={Pencil}
        variant="secondary"
        isCompact
        requiresNetwork
        onPress={() => router.push(`/faq/${itemId}/edit`)}
      />
      <IconButton
        label={t('common.delete')}
        icon={Trash}
        variant="plain"
        requiresNetwork
        isLoading={deleteItem.isPending}
        onPress={confirmDeletion}
      />
    </View>
  );
}
