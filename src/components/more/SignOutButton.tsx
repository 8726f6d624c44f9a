import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { useSessionManager } from '@/hooks/useSession';
import { showConfirmation } from '@/stores/useDialogStore';

export function SignOutButton() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const queue = useOfflineQueue();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut(): void {
    const hasUnsentItems = queue.store.getState().items.length > 0;
    showConfirmation({
      title: t('more.signOut.title'),
      message: t(hasUnsentItems ? 'more.signOut.unsent' : 'more.signOut.message'),
      confirmLabel: t('more.signOut.label'),
      isDestructive: true,
      onConfirm: () => {
        setIsSigningOut(true);
        void sessionManager.signOut();
      },
    });
  }

  return (
    <Button
      variant="outline"
      icon={LogOut}
      label={t('more.signOut.label')}
      isLoading={isSigningOut}
      onPress={confirmSignOut}
    />
  );
}
