import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Badge } from '@/components/ui/content/Badge';
import { Icon } from '@/components/ui/content/Icon';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsManager } from '@/hooks/useSession';
import type { RequestResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { CATEGORY_APPEARANCE } from './appearance';
import { RequestStatusBadge } from './RequestStatusBadge';

export function RequestRow({ request }: { request: RequestResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isManager = useIsManager();
  return (
    <Touchable
      onPress={() => router.push(`/requests/${request.id}`)}
      className="flex-row items-start gap-3 px-4 py-3.5"
    >
      <IconTile {...CATEGORY_APPEARANCE[request.category]} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {request.title}
        </Text>
        <Text variant="meta" color="muted" numberOfLines={2}>
          {joinMeta(
            t('serviceRequests.number', { number: request.number }),
            isManager && t('common.house', { number: request.houseNumber }),
            calendar.formatAge(request.updatedAt),
          )}
        </Text>
        <View className="mt-2 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          <RequestStatusBadge status={request.status} />
          {isManager && request.isLongUnanswered && (
            <Badge label={t('serviceRequests.longUnanswered')} tone="danger" icon={Clock} />
          )}
          {isManager && !!request.assigneeName && (
            <View className="max-w-full flex-row items-center gap-1">
              <Icon icon={UserRound} size={13} color="muted" />
              <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
                {request.assigneeName}
              </Text>
            </View>
          )}
          {request.unreadCount > 0 && (
            <Text variant="caption" color="accent">
              {t('serviceRequests.unreadCount', { count: request.unreadCount })}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}
