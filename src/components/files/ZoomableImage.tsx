import { Image } from 'expo-image';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

// Relative to the scale at which the image fills the screen's width.
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const scale = useSharedValue(1);
  const { width: screenWidth, height: screenHeight } = useWindowDimensions();
  // Above 1 for an image that is taller than the screen, such as a long screenshot.
  const fullWidthScale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateTo(targetScale: number): void {
    'worklet';
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) =>
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE * fullWidthScale.get())),
    ),
    Gesture.Pan()
      .onChange((event) => {
        offsetX.set(offsetX.get() + event.changeX);
        offsetY.set(offsetY.get() + event.changeY);
      })
      .onEnd(() => {
        if (scale.get() === 1) {
          animateTo(1);
        }
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() =>
        animateTo(scale.get() > 1 ? 1 : Math.max(DOUBLE_TAP_SCALE, fullWidthScale.get())),
      ),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ flex: 1 }, animatedStyle]}>
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={({ source }) =>
            fullWidthScale.set(
              Math.max(1, (source.height * screenWidth) / (source.width * screenHeight)),
            )
          }
          style={{ flex: 1 }}
        />
      </Animated.View>
    </GestureDetector>
  );
}
