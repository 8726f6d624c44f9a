import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/actions/IconButton';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useHouse } from '@/hooks/households/useHouses';
import { refreshMembership } from '@/hooks/households/useMembers';
import { useRouteId } from '@/hooks/useRouteId';

import { HouseStats } from './HouseStats';
import { InviteButton } from './InviteButton';
import { InviteList } from './InviteList';
import { MemberList } from './MemberList';
import { TransferRow } from './TransferRow';

export function HouseScreen() {
  const { t } = useTranslation();
  const query = useHouse(useRouteId());
  return (
    <QueryScreen title={t('households.house.title')} query={query}>
      {(house) => (
        <StackScreen
          title={t('common.house', { number: house.number })}
          action={
            <IconButton
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => router.push(`/houses/${house.id}/edit`)}
            />
          }
          footer={
            <InviteButton
              label={t(
                house.ownerId
                  ? 'households.invites.inviteResident'
                  : 'households.invites.inviteOwner',
              )}
              houseId={house.id}
              roles={[house.ownerId ? 'resident' : 'owner']}
            />
          }
        >
          <ScrollContent onRefresh={refreshMembership}>
            <HouseStats house={house} />
            <MemberList label={t('households.members.title')} filter={{ houseId: house.id }} />
            <InviteList filter={{ houseId: house.id }} />
            <RowGroup label={t('households.house.details')}>
              <DetailRow
                label={t('households.house.accountNumber')}
                value={house.accountNumber ?? t('households.house.notSet')}
              />
              <DetailRow
                label={t('households.house.alarmHubId')}
                value={house.alarmHubId ?? t('households.house.notSet')}
              />
            </RowGroup>
            <RowGroup>
              <Row
                icon={Gauge}
                title={t('households.manage.meters.title')}
                onPress={() => router.push(`/meters?houseId=${house.id}`)}
              />
              <TransferRow house={house} />
            </RowGroup>
          </ScrollContent>
        </StackScreen>
      )}
    </QueryScreen>
  );
}
