import { useFocusEffect, useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Text } from '@/components/ui/content/Text';
import { useServices } from '@/hooks/useServices';
import { useIsManager } from '@/hooks/useSession';
import type { CameraResponse } from '@/http/generated/api.schemas';
import { goBack } from '@/services/navigation';

import { CameraMenuButton } from './CameraMenuButton';
import { LiveStream } from './LiveStream';

interface CameraPlayerProps {
  camera: CameraResponse;
  refetchCamera: () => Promise<unknown>;
}

export function CameraPlayer({ camera, refetchCamera }: CameraPlayerProps) {
  const { t } = useTranslation();
  const { deviceControl } = useServices();
  const insets = useSafeAreaInsets();
  const isManager = useIsManager();
  const isFocused = useIsFocused();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [isRetrying, setIsRetrying] = useState(false);
  useFocusEffect(useCallback(() => deviceControl.allowRotation(), [deviceControl]));

  // The stream may have failed because its `streamRef` expired.
  async function retryStream(): Promise<void> {
    setIsRetrying(true);
    await refetchCamera();
    setIsRetrying(false);
    setAttemptIndex((index) => index + 1);
  }

  return (
    <View className="flex-1 bg-background">
      {isFocused && (
        <LiveStream
          key={attemptIndex}
          streamRef={camera.streamRef}
          isRetrying={isRetrying}
          onRetry={() => void retryStream()}
        />
      )}
      <View
        className="absolute flex-row items-center gap-2"
        style={{ top: insets.top + 8, left: insets.left + 16, right: insets.right + 16 }}
      >
        <IconButton icon={X} label={t('common.close')} onPress={goBack} />
        <View className="flex-1 items-center">
          <View className="min-h-11 max-w-full justify-center rounded-full bg-inset px-4 py-1">
            <Text role="heading" variant="header" numberOfLines={1}>
              {camera.name}
            </Text>
          </View>
        </View>
        <View className="w-11">{isManager && <CameraMenuButton camera={camera} />}</View>
      </View>
    </View>
  );
}
