import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useCancelEvent } from '@/hooks/events/useEvents';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';

export function EventMenuButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const cancelEvent = useCancelEvent(eventId);

  function confirmCancellation(): void {
    showConfirmation({
      title: t('events.cancel.title'),
      message: t('events.cancel.message'),
      confirmLabel: t('events.cancel.label'),
      cancelLabel: t('events.cancel.keep'),
      isDestructive: true,
      onConfirm: cancelEvent.mutate,
    });
  }

  function openMenu(): void {
    showMenu(t('events.title'), [
      {
        label: t('common.edit'),
        icon: Pencil,
        onPress: () => router.push(`/events/${eventId}/edit`),
      },
      {
        label: t('events.cancel.label'),
        icon: CalendarX,
        isDestructive: true,
        onPress: confirmCancellation,
      },
    ]);
  }

  return (
    <IconButton
      icon={Ellipsis}
      label={t('common.actions')}
      requiresNetwork
      isLoading={cancelEvent.isPending}
      onPress={openMenu}
    />
  );
}
