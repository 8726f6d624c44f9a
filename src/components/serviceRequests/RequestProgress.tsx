import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { listProgressSteps } from '@/domain/serviceRequests/timeline';
import { useCalendar } from '@/hooks/useCalendar';
import type { RequestDetailResponse } from '@/http/generated/api.schemas';

export function RequestProgress({ request }: { request: RequestDetailResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();

  function formatStepTime(instant: string): string {
    return calendar.getDay(instant) === calendar.getDay()
      ? calendar.formatTime(instant)
      : calendar.formatDay(instant);
  }

  return (
    <View className="flex-row gap-1">
      {listProgressSteps(request).map(({ status, isReached, reachedAt }) => (
        <View key={status} className="flex-1">
          <View
            className={`mb-1.5 h-1 rounded-full ${isReached ? 'bg-foreground' : 'bg-border'}`}
          />
          <Text variant="meta" color={isReached ? 'foreground' : 'muted'} className="font-semibold">
            {t(`serviceRequests.timeline.${status}`)}
          </Text>
          {!!reachedAt && (
            <Text variant="meta" color="muted" className="text-[12px] leading-[16px]">
              {formatStepTime(reachedAt)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
