import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { canOpenScreen } from '@/domain/accounts/screenAccess';
import { useUser } from '@/hooks/useSession';
import { goBack } from '@/services/navigation';

interface RoleGuardProps {
  /** A key of SCREEN_ROLES. */
  routeName: string;
  children: ReactNode;
}

/** Mounts `children` only if the user's role may open `routeName`, and otherwise says so. */
export function RoleGuard({ routeName, children }: RoleGuardProps) {
  const { t } = useTranslation();
  const { role } = useUser();
  if (canOpenScreen(role, routeName)) {
    return children;
  }
  return (
    <StackScreen title="Sadyba">
      <EmptyState
        icon={Lock}
        title={t('common.forbidden.title')}
        message={t('common.forbidden.message', { role: t(`common.roles.${role}`) })}
        action={{ label: t('common.forbidden.action'), onPress: goBack }}
      />
    </StackScreen>
  );
}
