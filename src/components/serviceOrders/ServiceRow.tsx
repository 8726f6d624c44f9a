import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import type { ServiceItemResponse } from '@/http/generated/api.schemas';
import { formatMoney } from '@/utils/money';
import { joinMeta } from '@/utils/text';

import { SERVICE_APPEARANCE } from './appearance';

interface ServiceRowProps {
  service: ServiceItemResponse;
  onPress?: () => void;
}

export function ServiceRow({ service, onPress }: ServiceRowProps) {
  const { t } = useTranslation();
  const { icon, tone } = SERVICE_APPEARANCE[service.icon];
  return (
    <Row
      icon={icon}
      tone={service.active ? tone : 'neutral'}
      title={service.name}
      titleColor={service.active ? 'foreground' : 'muted'}
      titleLines={3}
      meta={joinMeta(!service.active && t('serviceOrders.catalogue.inactive'), service.unit)}
      onPress={onPress}
      trailing={
        service.price === null ? (
          <Text variant="meta" color="muted" className="max-w-[40%] text-right">
            {t('serviceOrders.onRequest')}
          </Text>
        ) : (
          <Text variant="label" className="max-w-[45%] text-right">
            {formatMoney(service.price)}
          </Text>
        )
      }
    />
  );
}
