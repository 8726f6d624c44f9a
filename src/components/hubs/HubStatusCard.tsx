import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import type { SiaAccountResponse } from '@/http/generated/api.schemas';

import { HUB_APPEARANCE } from './hubAppearance';

export function HubStatusCard({ link }: { link: SiaAccountResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const time = link.lastMessageAt ? calendar.formatDateTime(link.lastMessageAt) : '';
  return (
    <Card className="items-center py-5">
      <IconTile {...HUB_APPEARANCE[link.status]} isLarge />
      <View aria-live="polite" className="mt-3 gap-1">
        <Text variant="meta" color="muted" className="text-center">
          {t('common.house', { number: link.houseNumber })}
        </Text>
        <Text role="heading" variant="heading" className="text-center">
          {t(`alarms.link.statuses.${link.status}`)}
        </Text>
        <Text color="muted" className="text-center">
          {t(`alarms.link.notes.${link.status}`, { time })}
        </Text>
      </View>
    </Card>
  );
}
