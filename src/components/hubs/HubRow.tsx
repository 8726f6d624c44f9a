import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { useSiaAccount } from '@/hooks/hubs/useSiaAccount';

import { HUB_APPEARANCE } from './hubAppearance';

/** For a manager: the state of a house's DC-09 link, which opens its screen. */
export function HubRow({ houseId }: { houseId: string }) {
  const { t } = useTranslation();
  const status = useSiaAccount(houseId).data?.status;
  return (
    <Row
      {...HUB_APPEARANCE[status ?? 'not_connected']}
      title={t('alarms.link.title')}
      meta={status && t(`alarms.link.statuses.${status}`)}
      onPress={() => router.push(`/houses/${houseId}/hub`)}
    />
  );
}
