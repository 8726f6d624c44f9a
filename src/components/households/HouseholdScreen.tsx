import Crown from 'lucide-react-native/icons/crown';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { refreshMembership } from '@/hooks/households/useMembers';
import { useUser } from '@/hooks/useSession';

import { InviteButton } from './InviteButton';
import { InviteList } from './InviteList';
import { MemberList } from './MemberList';
import { ScreenIntro } from './ScreenIntro';

export function HouseholdScreen() {
  const { t } = useTranslation();
  const { role, houseId, houseNumber } = useUser();

  if (role !== 'owner' || !houseId) {
    return (
      <StackScreen title={t('more.household')}>
        <ScrollContent>
          <EmptyState
            icon={Crown}
            title={t('households.household.ownerOnlyTitle')}
            message={t('households.household.ownerOnlyMessage')}
          />
        </ScrollContent>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('more.household')}
      footer={
        <InviteButton
          label={t('households.invites.inviteResident')}
          houseId={houseId}
          roles={['resident']}
        />
      }
    >
      <ScrollContent onRefresh={refreshMembership}>
        <ScreenIntro
          icon={House}
          tone="success"
          title={t('common.house', { number: houseNumber })}
          message={t('households.household.message')}
        />
        <MemberList label={t('households.members.title')} filter={{ houseId }} />
        <InviteList filter={{ houseId }} />
      </ScrollContent>
    </StackScreen>
  );
}
