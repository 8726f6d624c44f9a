import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { i18n } from '@/services/i18n';
import { showConfirmation } from '@/stores/useDialogStore';

let unsavedFormCount = 0;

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

/** Runs `closeScreens`, which unmounts every screen, after asking if a form has unsaved changes. */
export function confirmClosingScreens(closeScreens: () => void): void {
  if (unsavedFormCount > 0) {
    confirmDiscard(closeScreens);
  } else {
    closeScreens();
  }
}

/** Asks for confirmation before a navigation discards unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    unsavedFormCount += Number(hasUnsavedChanges);
    return () => {
      unsavedFormCount -= Number(hasUnsavedChanges);
    };
  }, [hasUnsavedChanges]);
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );
}
