import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Phone from 'lucide-react-native/icons/phone';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/content/Avatar';
import { Badge } from '@/components/ui/content/Badge';
import { Icon } from '@/components/ui/content/Icon';
import { Row } from '@/components/ui/lists/Row';
import { Spinner } from '@/components/ui/states/Spinner';
import { useAssignOwner, useRemoveMember } from '@/hooks/households/useMembers';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import type { MemberResponse } from '@/http/generated/api.schemas';
import { callPhone } from '@/services/phone';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';
import { joinMeta } from '@/utils/text';

const NO_BREAK_SPACE = '\u00a0';

export function MemberRow({ member }: { member: MemberResponse }) {
  const { t } = useTranslation();
  const user = useUser();
  const removal = useRemoveMember();
  const assignment = useAssignOwner();
  const { id, displayName: name, role, phone } = member;
  const calendar = useCalendar();
  const endDateLabel =
    member.endDate && t('accounts.tenant.until', { date: calendar.formatDate(member.endDate) });
  const isCurrentUser = id === user.id;

  function confirmAssignment(): void {
    showConfirmation({
      title: t('households.members.makeOwnerTitle', { name }),
      message: t(
        user.role === 'owner'
          ? 'households.members.handOverMessage'
          : 'households.members.makeOwnerMessage',
      ),
      confirmLabel: t('households.members.makeOwner'),
      requiresNetwork: true,
      onConfirm: () => assignment.mutate(id),
    });
  }

  function confirmRemoval(): void {
    showConfirmation({
      title: t('households.members.removeTitle', { name }),
      message: t(`households.members.removeMessages.${role}`),
      confirmLabel: t('households.members.remove'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => removal.mutate(id),
    });
  }

  function showActions(): void {
    showMenu(name, [
      !!phone && {
        label: t('households.members.call', { phone: phone.replace(/ /g, NO_BREAK_SPACE) }),
        icon: Phone,
        onPress: () => callPhone(phone),
      },
      role === 'resident' && {
        label: t('households.members.makeOwner'),
        icon: Crown,
        onPress: confirmAssignment,
      },
      {
        label: t('households.members.remove'),
        icon: UserMinus,
        isDestructive: true,
        onPress: confirmRemoval,
      },
    ]);
  }

  const isPending = removal.isPending || assignment.isPending;
  const indicator = isPending ? <Spinner /> : <Icon icon={Ellipsis} color="muted" />;
  return (
    <Row
      leading={<Avatar name={name} isHighlighted={role === 'owner' || role === 'manager'} />}
      title={name}
      titleLines={2}
      meta={`${joinMeta(t(`common.roles.${role}`), endDateLabel)}\n${member.email}`}
      trailing={isCurrentUser ? <Badge label={t('households.members.you')} /> : indicator}
      onPress={isCurrentUser ? undefined : showActions}
    />
  );
}
