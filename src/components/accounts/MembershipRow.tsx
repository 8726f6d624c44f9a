import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/content/Icon';
import { Row } from '@/components/ui/lists/Row';
import { Spinner } from '@/components/ui/states/Spinner';
import { useHasSeveralMemberships, useLeaveMembership } from '@/hooks/accounts/useMemberships';
import { useCalendar } from '@/hooks/useCalendar';
import { useSessionManager, useUser } from '@/hooks/useSession';
import type { MembershipResponse } from '@/http/generated/api.schemas';
import { showErrorToast } from '@/services/i18n';
import { formatMembership, formatMembershipTitle } from '@/services/memberships';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';
import { joinMeta } from '@/utils/text';

import { MembershipTile } from './MembershipTile';

/** The only membership has no actions, because leaving it is deleting the account. */
export function MembershipRow({ membership }: { membership: MembershipResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const sessionManager = useSessionManager();
  const { id, role, townName, houseId, endDate } = membership;
  const isSelected = useUser().id === id;
  const hasActions = useHasSeveralMemberships();
  const departure = useLeaveMembership(id);

  function confirmLeaving(): void {
    showConfirmation({
      title: t('accounts.memberships.leaveTitle', { name: formatMembership(membership) }),
      message: t(`accounts.memberships.leaveMessages.${houseId ? 'household' : 'staff'}`),
      confirmLabel: t('accounts.memberships.leave'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => departure.mutate(),
    });
  }

  function showActions(): void {
    showMenu(formatMembership(membership), [
      !isSelected && {
        label: t('accounts.memberships.switch'),
        icon: ArrowLeftRight,
        onPress: () => void sessionManager.selectMembership(id).catch(showErrorToast),
      },
      {
        label: t('accounts.memberships.leave'),
        icon: DoorOpen,
        isDestructive: true,
        onPress: confirmLeaving,
      },
    ]);
  }

  const indicator = departure.isPending ? <Spinner /> : <Icon icon={Ellipsis} color="muted" />;
  return (
    <Row
      leading={<MembershipTile role={role} isSelected={isSelected} />}
      title={formatMembershipTitle(membership)}
      meta={joinMeta(
        townName,
        houseId && t(`common.roles.${role}`),
        endDate && t('accounts.tenant.until', { date: calendar.formatDate(endDate) }),
      )}
      trailing={hasActions && indicator}
      onPress={hasActions ? showActions : undefined}
    />
  );
}
