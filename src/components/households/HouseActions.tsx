import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';

import { HubRow } from '@/components/hubs/HubRow';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { requestBalanceHolder } from '@/hooks/households/householdChoices';
import { useArchiveHouse, useDeleteHouse, useTransferHouse } from '@/hooks/households/useHouses';
import { useIsManager } from '@/hooks/useSession';
import type { HouseDetailResponse } from '@/http/generated/api.schemas';

import { HouseActionRow } from './HouseActionRow';

export function HouseActions({ house }: { house: HouseDetailResponse }) {
  const { t } = useTranslation();
  const { id, address, archivedAt, memberCount, isDeletable } = house;
  const isManager = useIsManager();
  const transfer = useTransferHouse(id);
  const archiving = useArchiveHouse(id);
  const deletion = useDeleteHouse(id);

  async function transferHouse(): Promise<void> {
    const fields = await requestBalanceHolder(house);
    if (fields) {
      transfer.mutate(fields);
    }
  }

  return (
    <RowGroup>
      <Row
        icon={Gauge}
        title={t('households.manage.meters.title')}
        onPress={() => router.push(`/meters?houseId=${id}`)}
      />
      {isManager && !archivedAt && <HubRow houseId={id} />}
      {isManager && !archivedAt && (
        <HouseActionRow
          action="transfer"
          address={address}
          mutation={{ isPending: transfer.isPending, mutate: () => void transferHouse() }}
        />
      )}
      {!memberCount && !archivedAt && (
        <HouseActionRow action="archive" address={address} mutation={archiving} />
      )}
      {isDeletable && <HouseActionRow action="delete" address={address} mutation={deletion} />}
    </RowGroup>
  );
}
