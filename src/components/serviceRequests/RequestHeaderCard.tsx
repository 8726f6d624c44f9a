import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import { useIsManager } from '@/hooks/useSession';
import type { RequestDetailResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { RequestProgress } from './RequestProgress';
import { RequestStatusBadge } from './RequestStatusBadge';

// The progress steps are hidden if the window's height divided by the font scale is below this.
const MIN_EXPANDED_HEIGHT = 660;

interface RequestHeaderCardProps {
  request: RequestDetailResponse;
  onPress: () => void;
}

export function RequestHeaderCard({ request, onPress }: RequestHeaderCardProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isExpanded = !isKeyboardVisible && height / fontScale >= MIN_EXPANDED_HEIGHT;

  return (
    <Card onPress={onPress} className="gap-3 py-3.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="header" numberOfLines={isExpanded ? 2 : 1}>
            {request.title}
          </Text>
          {isManager && (
            <Text variant="meta" color="muted" numberOfLines={1}>
              {joinMeta(
                t('common.house', { number: request.houseNumber }),
                request.assigneeName ?? t('serviceRequests.unassigned'),
              )}
            </Text>
          )}
        </View>
        <View className="max-w-[55%]">
          <RequestStatusBadge status={request.status} />
        </View>
      </View>
      {isExpanded && <RequestProgress request={request} />}
    </Card>
  );
}
