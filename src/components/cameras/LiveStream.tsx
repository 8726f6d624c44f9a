import Radio from 'lucide-react-native/icons/radio';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import { Text } from '@/components/ui/content/Text';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { Spinner } from '@/components/ui/states/Spinner';
import { usePlayback } from '@/hooks/cameras/usePlayback';
import { useServices } from '@/hooks/useServices';
import { getApiUrl } from '@/http/client';
import { useIsOffline } from '@/stores/useConnectionStore';

interface LiveStreamProps {
  streamRef: string;
  isRetrying: boolean;
  onRetry: () => void;
}

/** One playback attempt. A stalled video is dimmed and has no Live badge. */
export function LiveStream({ streamRef, isRetrying, onRetry }: LiveStreamProps) {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const isOffline = useIsOffline();
  const { status, handleProgress, handleError } = usePlayback();

  if (status === 'failed') {
    return (
      <View className="flex-1 justify-center">
        <EmptyState
          icon={VideoOff}
          title={t('cameras.failure.title')}
          message={t(isOffline ? 'common.errors.network' : 'cameras.failure.message')}
          action={{
            label: t('common.retry'),
            icon: RotateCw,
            requiresNetwork: true,
            isLoading: isRetrying,
            onPress: onRetry,
          }}
        />
      </View>
    );
  }
  return (
    <View className="flex-1">
      <View className="absolute inset-0">
        <VideoPlayer uri={getApiUrl(streamRef)} onProgress={handleProgress} onError={handleError} />
      </View>
      {status === 'live' ? (
        <View className="absolute inset-x-0 bottom-10 items-center">
          <Badge tone="success" icon={Radio} label={t('cameras.live')} />
        </View>
      ) : (
        <View className="flex-1 items-center justify-center gap-3 bg-scrim">
          <Spinner color="foreground" />
          <Text>{t('cameras.connecting')}</Text>
        </View>
      )}
    </View>
  );
}
