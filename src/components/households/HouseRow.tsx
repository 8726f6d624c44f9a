import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import type { HouseResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

function getOwnerlessStatus({ archivedAt, hasOwnerInvite }: HouseResponse) {
  if (archivedAt) {
    return 'archived';
  }
  // An accountant does not see invites.
  if (hasOwnerInvite === null) {
    return 'notJoined';
  }
  return hasOwnerInvite ? 'invited' : 'notInvited';
}

export function HouseRow({ house }: { house: HouseResponse }) {
  const { t } = useTranslation();
  const { ownerName, contactName, memberCount, hasOwnerInvite, archivedAt } = house;
  const ownerlessTone = hasOwnerInvite ? 'info' : 'neutral';
  return (
    <Row
      icon={archivedAt ? Archive : House}
      tone={ownerName ? 'success' : ownerlessTone}
      title={t('common.house', { number: house.address })}
      meta={joinMeta(
        ownerName ?? contactName,
        !ownerName && t(`households.houses.${getOwnerlessStatus(house)}`),
        !!memberCount && t('households.houses.memberCount', { count: memberCount }),
      )}
      metaLines={2}
      onPress={() => router.push(`/houses/${house.id}`)}
    />
  );
}
