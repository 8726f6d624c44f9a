import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/constants/theme';

const DISMISS_DISTANCE = 96;
/** In points per second. */
const DISMISS_VELOCITY = 800;
const TIMING = { duration: MOTION_DURATION_MS };

/** Slides a sheet in, moves it with `gesture`, and calls `onDismiss` after a long or fast drag. */
export function useSheetDrag(onDismiss: () => void) {
  const offset = useSharedValue(useWindowDimensions().height);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const gesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissed =
        isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY);
      // A sheet with unsaved changes stays mounted after `onDismiss`, so it must slide back too.
      offset.set(withDelay(isDismissed ? MOTION_DURATION_MS : 0, withTiming(0, TIMING)));
      if (isDismissed) {
        scheduleOnRN(onDismiss);
      }
    });
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, style };
}
