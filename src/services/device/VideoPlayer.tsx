import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { VideoPlayerProps } from '../types';

export function VideoPlayer({ uri, onProgress, onError }: VideoPlayerProps) {
  const player = useVideoPlayer({ uri, contentType: 'hls' }, (newPlayer) => {
    newPlayer.muted = true;
    newPlayer.timeUpdateEventInterval = 1;
    newPlayer.play();
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onProgress(currentTime));
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    } else if (status === 'readyToPlay') {
      player.play();
    }
  });
  // expo-video pauses in the background and does not resume by itself.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        player.play();
      }
    });
    return () => subscription.remove();
  }, [player]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      style={{ width: '100%', height: '100%' }}
    />
  );
}
