import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/Text';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { refreshMembership } from '@/hooks/households/useMembers';

import { InviteButton } from './InviteButton';
import { InviteList } from './InviteList';
import { MemberList } from './MemberList';

export function StaffScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={t('households.manage.staff.title')}
      footer={
        <InviteButton
          label={t('households.staff.invite')}
          roles={['guard', 'technician', 'accountant', 'manager']}
        />
      }
    >
      <ScrollContent onRefresh={refreshMembership}>
        <MemberList label={t('households.manage.staff.hint')} filter={{ isStaff: true }} />
        <InviteList filter={{ isStaff: true }} />
        <Text variant="meta" color="muted" className="px-1">
          {t('households.staff.note')}
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}
