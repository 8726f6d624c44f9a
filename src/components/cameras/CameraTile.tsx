import { router, useIsFocused } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import type { CameraResponse } from '@/http/generated/api.schemas';
import { useIsOffline } from '@/stores/useConnectionStore';

import { CameraSnapshot } from './CameraSnapshot';
import { SnapshotPlaceholder } from './SnapshotPlaceholder';

export function CameraTile({ camera }: { camera: CameraResponse }) {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  return (
    <Card onPress={() => router.push(`/cameras/${camera.id}`)} className="grow p-0">
      <View className="aspect-[4/3] justify-center bg-inset">
        {isOffline && <SnapshotPlaceholder reason="offline" />}
        {/* Unmounting stops the refresh behind other screens, and discards the old picture. */}
        {!isOffline && isFocused && <CameraSnapshot snapshotUrl={camera.snapshotUrl} />}
      </View>
      <Text variant="label" numberOfLines={2} className="mx-3 my-2.5 text-[14px] leading-[19px]">
        {camera.name}
      </Text>
    </Card>
  );
}
