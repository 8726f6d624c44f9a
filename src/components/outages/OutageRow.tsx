import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { useCalendar } from '@/hooks/useCalendar';
import type { OutageResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { describeOutage } from './describeOutage';

export function OutageRow({ outage, now }: { outage: OutageResponse; now: number }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { status, statusLabel, icon, tone, name, schedule, streets } = describeOutage(
    t,
    calendar,
    outage,
    now,
  );
  return (
    <Row
      icon={icon}
      tone={tone}
      title={name}
      meta={joinMeta(status === 'cancelled' && statusLabel, schedule, streets)}
      onPress={() => router.push(`/outages/${outage.id}`)}
    />
  );
}
