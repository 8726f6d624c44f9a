import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Badge } from '@/components/ui/content/Badge';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useMembershipActivity, useMemberships } from '@/hooks/accounts/useMemberships';
import { useSessionManager, useUser } from '@/hooks/useSession';
import { showErrorToast } from '@/services/i18n';
import { formatMembershipTitle } from '@/services/memberships';
import { joinMeta } from '@/utils/text';

import { MembershipTile } from './MembershipTile';

export function MembershipSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const selectedId = useUser().id;
  const memberships = useMemberships();
  const getActivity = useMembershipActivity();

  function selectMembership(membershipId: string): void {
    onClose();
    selectionAsync().catch(() => undefined);
    sessionManager.selectMembership(membershipId).catch(showErrorToast);
  }

  function renderActivity(membershipId: string) {
    const { unreadCount, unsentCount } = getActivity(membershipId);
    if (unsentCount > 0) {
      return <Badge tone="warning" label={t('accounts.memberships.unsent')} />;
    }
    return (
      unreadCount > 0 && (
        <Badge tone="info" label={t('accounts.memberships.unread', { number: unreadCount })} />
      )
    );
  }

  function openAddScreen(): void {
    onClose();
    router.push('/memberships/new');
  }

  return (
    <Sheet title={t('accounts.memberships.title')} onClose={onClose}>
      <RowGroup>
        {memberships.map((membership) => {
          const { id, role, townName, houseId } = membership;
          const isSelected = id === selectedId;
          return (
            <Row
              key={id}
              leading={<MembershipTile role={role} isSelected={isSelected} />}
              title={formatMembershipTitle(membership)}
              titleLines={2}
              meta={joinMeta(townName, houseId && t(`common.roles.${role}`))}
              metaLines={2}
              isSelected={isSelected}
              trailing={isSelected ? undefined : renderActivity(id)}
              onPress={() => selectMembership(id)}
            />
          );
        })}
      </RowGroup>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('accounts.memberships.add')}
        onPress={openAddScreen}
      />
    </Sheet>
  );
}
