import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { getTabBarOffset } from '@/components/ui/screens/TabBar';
import { FLOATING_SHADOW, GUTTER, TAB_BAR_HEIGHT } from '@/constants/theme';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';

import { formatIncidentTitle } from './eventAppearance';

interface IncidentBarProps {
  incidents: SecurityEventResponse[];
  onPress: () => void;
}

/** The emergencies that still sound while the guard reads another. It floats above the footer. */
export function IncidentBar({ incidents, onPress }: IncidentBarProps) {
  const { t } = useTranslation();
  const bottom = getTabBarOffset(useSafeAreaInsets().bottom) + TAB_BAR_HEIGHT + GUTTER;
  return (
    <View className="absolute inset-x-4 rounded-2xl bg-panic" style={[FLOATING_SHADOW, { bottom }]}>
      <Touchable onPress={() => onPress()} className="flex-row items-center gap-3 px-4 py-3">
        <Icon icon={Siren} size={26} color="white" />
        <View className="flex-1">
          <Text variant="meta" color="white">
            {t('alarms.desk.stillUnanswered')}
          </Text>
          <Text variant="header" color="white" numberOfLines={2}>
            {incidents.map(formatIncidentTitle).join(', ')}
          </Text>
        </View>
        <Icon icon={ChevronUp} size={18} color="white" />
      </Touchable>
    </View>
  );
}
