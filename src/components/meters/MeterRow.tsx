import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { Row, type RowProps } from '@/components/ui/Row';
import { useIsManager } from '@/hooks/useSession';
import type { MeterResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

const UTILITY_STYLES = {
  water: { icon: Droplets, tone: 'info' },
  gas: { icon: Flame, tone: 'danger' },
  power: { icon: Zap, tone: 'warning' },
} as const;

interface MeterRowProps extends Pick<RowProps, 'onPress'> {
  meter: MeterResponse;
}

/** Identifies a meter by its utility, name and serial number. */
export function MeterRow({ meter, onPress }: MeterRowProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  return (
    <Row
      {...UTILITY_STYLES[meter.utility]}
      title={joinMeta(t(`meters.utilities.${meter.utility}`), meter.name)}
      meta={joinMeta(
        isManager && t('common.house', { number: meter.houseNumber }),
        meter.serialNumber && t('meters.serial', { number: meter.serialNumber }),
      )}
      onPress={onPress}
    />
  );
}
