import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/states/Notice';
import { isActiveStatus } from '@/domain/outages/outageStatus';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNow } from '@/hooks/useNow';
import type { OutageResponse } from '@/http/generated/api.schemas';
import { cacheDetail } from '@/http/queryClient';
import { joinMeta } from '@/utils/text';

import { describeOutage } from './describeOutage';

function openOutage(outage: OutageResponse): void {
  cacheDetail('outages', outage);
  router.push(`/outages/${outage.id}`);
}

/** One notice for each of `outages` before its `expiresAt`. The parent sets the gap between them. */
export function OutageNotices({ outages }: { outages: OutageResponse[] }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const now = useNow();
  const isNarrow = useIsNarrow();

  return outages.map((outage) => {
    const { status, statusLabel, icon, tone, name, schedule } = describeOutage(
      t,
      calendar,
      outage,
      now,
    );
    return (
      isActiveStatus(status) && (
        <Notice
          key={outage.id}
          icon={icon}
          tone={tone}
          title={name}
          message={isNarrow ? `${statusLabel}\n${schedule}` : joinMeta(statusLabel, schedule)}
          onPress={() => openOutage(outage)}
        />
      )
    );
  });
}
