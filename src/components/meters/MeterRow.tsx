import { useTranslation } from 'react-i18next';

import { UTILITY_TILES } from '@/components/bills/billAppearance';
import { Row, type RowProps } from '@/components/ui/lists/Row';
import { useIsManager } from '@/hooks/useSession';
import type { MeterResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

interface MeterRowProps extends Pick<RowProps, 'onPress'> {
  meter: MeterResponse;
}

/** Identifies a meter by its utility, name and serial number. */
export function MeterRow({ meter, onPress }: MeterRowProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  return (
    <Row
      {...UTILITY_TILES[meter.utility]}
      title={joinMeta(t(`meters.utilities.${meter.utility}`), meter.name)}
      meta={joinMeta(
        isManager && t('common.house', { number: meter.houseNumber }),
        meter.serialNumber && t('meters.serial', { number: meter.serialNumber }),
      )}
      onPress={onPress}
    />
  );
}
