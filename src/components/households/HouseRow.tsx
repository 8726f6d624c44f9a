import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import type { HouseResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

export function HouseRow({ house }: { house: HouseResponse }) {
  const { t } = useTranslation();
  const { ownerName, memberCount, hasOwnerInvite } = house;
  const ownerlessStatus = hasOwnerInvite ? 'invited' : 'notInvited';
  const ownerlessTone = hasOwnerInvite ? 'info' : 'neutral';
  return (
    <Row
      icon={House}
      tone={ownerName ? 'success' : ownerlessTone}
      title={t('common.house', { number: house.number })}
      meta={joinMeta(
        ownerName ?? t(`households.houses.${ownerlessStatus}`),
        !!memberCount && t('households.houses.memberCount', { count: memberCount }),
      )}
      metaLines={2}
      onPress={() => router.push(`/houses/${house.id}`)}
    />
  );
}
