import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';

export function SnapshotPlaceholder({ reason }: { reason: 'noSignal' | 'offline' }) {
  const { t } = useTranslation();
  const isOffline = reason === 'offline';
  return (
    <View className="absolute inset-0 items-center justify-center gap-1.5 bg-inset px-2">
      <Icon icon={isOffline ? WifiOff : VideoOff} size={24} color="muted" />
      <Text variant="meta" color="muted" className="text-center">
        {t(isOffline ? 'common.offline.title' : 'cameras.noSignal')}
      </Text>
    </View>
  );
}
