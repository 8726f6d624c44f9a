import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { useSessionManager } from '@/hooks/useSession';
import { showConfirmation } from '@/stores/useDialogStore';

// The most serious first.
const WARNED_KINDS = ['panic', 'falseAlarm', 'gateRecord', 'message'] as const;

export function SignOutButton() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const queue = useOfflineQueue();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut(): void {
    const kinds = queue.store.getState().items.map(({ kind }) => kind);
    const warnings = WARNED_KINDS.filter((kind) => kinds.includes(kind)).map((kind) =>
      t(`more.signOut.unsent.${kind}`, { number: kinds.filter((other) => other === kind).length }),
    );
    showConfirmation({
      title: t('more.signOut.title'),
      message: warnings.join('\n\n') || t('more.signOut.message'),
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
