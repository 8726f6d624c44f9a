import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui/actions/MenuButton';
import { useCancelEvent } from '@/hooks/events/useEvents';
import { showConfirmation } from '@/stores/useDialogStore';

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
      requiresNetwork: true,
      onConfirm: cancelEvent.mutate,
    });
  }

  return (
    <MenuButton
      title={t('events.title')}
      isLoading={cancelEvent.isPending}
      items={[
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
      ]}
    />
  );
}
