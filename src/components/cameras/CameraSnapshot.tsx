import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { Spinner } from '@/components/ui/states/Spinner';
import { useSnapshot } from '@/hooks/cameras/useSnapshot';
import { useCalendar } from '@/hooks/useCalendar';

import { SnapshotPlaceholder } from './SnapshotPlaceholder';

/** The latest snapshot with its timestamp. It fills its parent. */
export function CameraSnapshot({ snapshotUrl }: { snapshotUrl: string }) {
  const calendar = useCalendar();
  const { source, loadedAt, hasFailed, handleLoad, handleError } = useSnapshot(snapshotUrl);
  return (
    <>
      {!loadedAt && !hasFailed && <Spinner />}
      <Image
        source={source}
        accessibilityLabel=""
        cachePolicy="none"
        transition={200}
        onLoad={handleLoad}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
      {hasFailed && <SnapshotPlaceholder reason="noSignal" />}
      {!hasFailed && !!loadedAt && (
        <View className="absolute bottom-2 right-2 rounded-full bg-scrim px-2 py-0.5">
          <Text variant="caption" color="white">
            {calendar.formatTime(loadedAt)}
          </Text>
        </View>
      )}
    </>
  );
}
