import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { AuditTrail } from '@/components/audit/AuditTrail';
import { Button } from '@/components/ui/actions/Button';
import { IconButton } from '@/components/ui/actions/IconButton';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { Notice } from '@/components/ui/states/Notice';
import { useHouse, useRestoreHouse } from '@/hooks/households/useHouses';
import { refreshMembership } from '@/hooks/households/useMembers';
import { useRouteId } from '@/hooks/useRouteId';
import { useIsManager } from '@/hooks/useSession';
import type { HouseResponse } from '@/http/generated/api.schemas';

import { HouseActions } from './HouseActions';
import { HouseDetails } from './HouseDetails';
import { HouseStats } from './HouseStats';
import { InviteButton } from './InviteButton';
import { InviteList } from './InviteList';
import { MemberList } from './MemberList';

export function HouseScreen() {
  const { t } = useTranslation();
  const houseId = useRouteId();
  const isManager = useIsManager();
  const query = useHouse(houseId);
  const restoration = useRestoreHouse(houseId);

  function renderFooter(house: HouseResponse) {
    const { archivedAt, ownerId } = house;
    if (archivedAt) {
      return (
        <Button
          icon={ArchiveRestore}
          label={t('households.archive.restore')}
          isLoading={restoration.isPending}
          requiresNetwork
          onPress={() => restoration.mutate()}
        />
      );
    }
    return (
      isManager && (
        <InviteButton
          label={t(
            ownerId ? 'households.invites.inviteResident' : 'households.invites.inviteOwner',
          )}
          houseId={houseId}
          house={house}
          roles={[ownerId ? 'resident' : 'owner']}
        />
      )
    );
  }

  return (
    <QueryScreen title={t('households.house.title')} query={query}>
      {(house) => (
        <StackScreen
          title={t('common.house', { number: house.address })}
          action={
            <IconButton
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => router.push(`/houses/${house.id}/edit`)}
            />
          }
          footer={renderFooter(house)}
        >
          <ScrollContent onRefresh={refreshMembership}>
            {!!house.archivedAt && (
              <Notice
                icon={Archive}
                tone="warning"
                title={t('households.houses.archived')}
                message={t('households.archive.notice')}
              />
            )}
            <HouseStats house={house} />
            {isManager && !house.archivedAt && (
              <>
                <MemberList label={t('households.members.title')} filter={{ houseId }} />
                <InviteList filter={{ houseId }} />
              </>
            )}
            <HouseDetails house={house} />
            <HouseActions house={house} />
            <AuditTrail houseId={houseId} />
          </ScrollContent>
        </StackScreen>
      )}
    </QueryScreen>
  );
}
