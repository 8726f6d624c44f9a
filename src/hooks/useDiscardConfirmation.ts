import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { i18n } from '@/services/i18n';
import { showConfirmation } from '@/stores/useDialogStore';

export function confirmDiscard(onConfirm: () => void): void {
  showConfirmation({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
    onConfirm,
  });
}

/** Asks for confirmation before a navigation discards unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );
}
