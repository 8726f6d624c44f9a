import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Badge } from '@/components/ui/content/Badge';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { isRequestOpen } from '@/domain/serviceRequests/deadline';
import { useRefusedMessages } from '@/hooks/serviceRequests/useChat';
import { useIsStaff } from '@/hooks/serviceRequests/useIsStaff';
import { useCalendar } from '@/hooks/useCalendar';
import { useUser } from '@/hooks/useSession';
import type { RequestResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { CATEGORY_APPEARANCE } from './appearance';
import { CallButton } from './CallButton';
import { DeadlineLabel } from './DeadlineLabel';
import { IconLabel } from './IconLabel';
import { describeLocation } from './location';
import { RequestStatusBadge } from './RequestStatusBadge';

export function RequestRow({ request }: { request: RequestResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isTechnician = useUser().role === 'technician';
  const isStaff = useIsStaff();
  const isOpen = isRequestOpen(request);
  // All of a technician's open work is theirs to do, and the deadline's label shows a pause.
  const hasStatusBadge = !isTechnician || !isOpen;
  const hasRefusedMessage = useRefusedMessages().some(
    ({ payload }) => payload.requestId === request.id,
  );

  return (
    <View className="flex-row items-start">
      <Touchable
        onPress={() => router.push(`/requests/${request.id}`)}
        className="flex-1 flex-row items-start gap-3 px-4 py-3.5"
      >
        <IconTile {...CATEGORY_APPEARANCE[request.category]} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {request.title}
          </Text>
          <Text variant="meta" color="muted" numberOfLines={2}>
            {joinMeta(
              t('serviceRequests.number', { number: request.number }),
              isStaff && describeLocation(t, request),
              request.linkedCount > 0 &&
                t('serviceRequests.links.count', { count: request.linkedCount + 1 }),
              !isTechnician && calendar.formatAge(request.updatedAt),
            )}
          </Text>
          <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2.5 gap-y-1.5">
            {isOpen && request.priority === 'urgent' && (
              <Badge label={t('serviceRequests.priorities.urgent')} tone="danger" />
            )}
            {hasStatusBadge && <RequestStatusBadge status={request.status} />}
            {isStaff && request.isLongUnanswered && (
              <Badge label={t('serviceRequests.longUnanswered')} tone="warning" />
            )}
            {isStaff && !isOpen && request.isUnanswered && !request.isLongUnanswered && (
              <Badge label={t('serviceRequests.awaitsAnswer')} tone="warning" />
            )}
            {isStaff && isOpen && request.hasHouseholdLeft && (
              <Badge label={t('serviceRequests.householdLeft.title')} tone="warning" />
            )}
            {hasRefusedMessage && (
              <Badge label={t('serviceRequests.chat.notSent')} tone="danger" icon={CircleAlert} />
            )}
            {request.unreadCount > 0 && (
              <Text variant="caption" color="accent">
                {t('serviceRequests.unreadCount', { count: request.unreadCount })}
              </Text>
            )}
            {isOpen && <DeadlineLabel request={request} />}
            {isOpen && !isTechnician && !!request.assigneeName && (
              <IconLabel icon={UserRound} label={request.assigneeName} />
            )}
          </View>
        </View>
      </Touchable>
      {isTechnician && isOpen && <CallButton phone={request.contactPhone} className="mr-3 mt-3" />}
    </View>
  );
}
