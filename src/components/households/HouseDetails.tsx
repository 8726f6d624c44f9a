import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/content/DetailRow';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { formatArea, SQUARE_METERS_PER_SOTKA } from '@/domain/households/areas';
import { useIsManager } from '@/hooks/useSession';
import type { HouseResponse } from '@/http/generated/api.schemas';

import { ContactRow } from './ContactRow';

export function HouseDetails({ house }: { house: HouseResponse }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const { plotArea, floorArea, residentCount, contactName, contactPhone } = house;
  const notSet = t('households.house.notSet');
  const contactTitle = contactName ?? contactPhone;

  function describePlot(area: number): string {
    const sotkas = formatArea(area / SQUARE_METERS_PER_SOTKA);
    return t('households.house.plotValue', { area: formatArea(area), sotkas });
  }

  return (
    <>
      <RowGroup label={t('households.house.contact')}>
        {!!contactTitle && (
          <ContactRow name={contactTitle} houseNumber={null} phone={contactPhone} />
        )}
        {!!contactName && !!contactPhone && (
          <DetailRow label={t('households.house.contactPhone')} value={contactPhone} />
        )}
      </RowGroup>
      <RowGroup label={t('households.house.details')}>
        {/* A manager sees the owner among the members. */}
        {!isManager && (
          <DetailRow
            label={t('common.roles.owner')}
            value={house.ownerName ?? t('households.houses.notJoined')}
          />
        )}
        <DetailRow
          label={t('households.house.accountNumber')}
          value={house.accountNumber ?? notSet}
        />
        <DetailRow
          label={t('households.house.plotArea')}
          value={plotArea === null ? notSet : describePlot(plotArea)}
        />
        <DetailRow
          label={t('households.house.floorArea')}
          value={
            floorArea === null
              ? notSet
              : t('households.house.areaValue', { area: formatArea(floorArea) })
          }
        />
        <DetailRow
          label={t('households.house.residentCount')}
          value={String(residentCount ?? notSet)}
        />
        {isManager && (
          <DetailRow label={t('households.house.alarmHubId')} value={house.alarmHubId ?? notSet} />
        )}
      </RowGroup>
    </>
  );
}
