import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Badge } from '@/components/ui/content/Badge';
import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import { isRequestOpen } from '@/domain/serviceRequests/deadline';
import { useIsStaff } from '@/hooks/serviceRequests/useIsStaff';
import type { RequestDetailResponse } from '@/http/generated/api.schemas';

import { DeadlineLabel } from './DeadlineLabel';
import { IconLabel } from './IconLabel';
import { describeLocation } from './location';
import { RequestProgress } from './RequestProgress';
import { RequestStatusBadge } from './RequestStatusBadge';
import { StaffActions } from './StaffActions';

// The progress steps are hidden if the window's height divided by the font scale is below this.
const MIN_EXPANDED_HEIGHT = 660;

interface RequestHeaderCardProps {
  request: RequestDetailResponse;
  onPress: () => void;
}

export function RequestHeaderCard({ request, onPress }: RequestHeaderCardProps) {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isExpanded = !isKeyboardVisible && height / fontScale >= MIN_EXPANDED_HEIGHT;
  const isOpen = isRequestOpen(request);

  return (
    <Card className="p-0">
      <Touchable onPress={() => onPress()} className="gap-2.5 px-4 py-3.5">
        <View className="flex-row items-center gap-3">
          <Text variant="header" numberOfLines={isExpanded ? 2 : 1} className="flex-1">
            {request.title}
          </Text>
          <View className="max-w-[55%]">
            <RequestStatusBadge status={request.status} />
          </View>
        </View>
        {!isKeyboardVisible && (isStaff || isOpen) && (
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
            {isOpen && request.priority === 'urgent' && (
              <Badge label={t('serviceRequests.priorities.urgent')} tone="danger" />
            )}
            {isStaff && <IconLabel icon={MapPin} label={describeLocation(t, request)} />}
            {!!request.assigneeName && <IconLabel icon={UserRound} label={request.assigneeName} />}
            <DeadlineLabel request={request} />
          </View>
        )}
        {isExpanded && !isStaff && <RequestProgress request={request} />}
      </Touchable>
      {isStaff && !isKeyboardVisible && <StaffActions request={request} />}
    </Card>
  );
}
