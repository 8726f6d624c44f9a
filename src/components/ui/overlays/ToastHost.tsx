import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { getTabBarOffset } from '@/components/ui/screens/TabBar';
import { FLOATING_SHADOW, MOTION_DURATION_MS, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useToastStore } from '@/stores/useToastStore';

const KINDS = {
  success: { icon: CircleCheck, durationMs: 3000, haptic: NotificationFeedbackType.Success },
  error: { icon: CircleAlert, durationMs: 6000, haptic: NotificationFeedbackType.Error },
  info: { icon: Info, durationMs: 4000, haptic: NotificationFeedbackType.Warning },
};

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const { durationMs, haptic } = KINDS[toast.kind];
    AccessibilityInfo.announceForAccessibility(toast.message);
    notificationAsync(haptic).catch(() => undefined);
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const bottom = getTabBarOffset(insets.bottom) + TAB_BAR_HEIGHT + 24;
  return (
    <KeyboardStickyView
      pointerEvents="none"
      style={{ position: 'absolute', left: 24, right: 24, bottom, alignItems: 'center' }}
    >
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={{ maxWidth: '100%' }}
        >
          <View
            role="alert"
            className="flex-row items-center gap-2 rounded-3xl bg-foreground px-4 py-3"
            style={FLOATING_SHADOW}
          >
            <Icon icon={KINDS[toast.kind].icon} size={18} color="background" />
            <Text color="background" className="shrink font-medium text-[14px] leading-[20px]">
              {toast.message}
            </Text>
          </View>
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}
