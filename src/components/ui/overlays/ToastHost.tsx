import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { ThemeScope } from '@/components/ui/screens/ThemeScope';
import { FLOATING_SHADOW, MOTION_DURATION_MS } from '@/constants/theme';
import { useScheme } from '@/hooks/useTheme';
import { useToastClearanceStore, useToastStore } from '@/stores/useToastStore';

const KINDS = {
  success: {
    icon: CircleCheck,
    color: 'success',
    durationMs: 3000,
    haptic: NotificationFeedbackType.Success,
  },
  error: {
    icon: CircleAlert,
    color: 'danger',
    durationMs: 6000,
    haptic: NotificationFeedbackType.Error,
  },
  info: { icon: Info, color: 'info', durationMs: 4000, haptic: NotificationFeedbackType.Warning },
} as const;

function dismissErrorToast(): void {
  useToastStore.setState(({ toast }) => ({ toast: toast?.kind === 'error' ? null : toast }));
}

/** Shows the toast in inverted colours, above the tab bar, footer, sheet and keyboard. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const clearance = useToastClearanceStore((state) =>
    Math.max(insets.bottom, ...Object.values(state)),
  );
  const invertedScheme = useScheme() === 'dark' ? 'light' : 'dark';

  // An error is about the screen that raised it. A success, such as "Saved", follows a navigation.
  const pathname = usePathname();
  useEffect(dismissErrorToast, [pathname]);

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

  return (
    <KeyboardAvoidingView
      pointerEvents="none"
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={StyleSheet.absoluteFill}
    >
      <View className="flex-1 items-center justify-end px-4" style={{ paddingTop: insets.top }}>
        {toast && (
          <Animated.View
            entering={FadeInDown.duration(MOTION_DURATION_MS)}
            exiting={FadeOut.duration(MOTION_DURATION_MS)}
            style={{ maxWidth: '100%' }}
          >
            <ThemeScope scheme={invertedScheme}>
              <View
                role="alert"
                className="flex-row items-center gap-2 rounded-3xl bg-background px-4 py-3"
                style={FLOATING_SHADOW}
              >
                <Icon icon={KINDS[toast.kind].icon} size={18} color={KINDS[toast.kind].color} />
                <Text className="shrink font-medium text-[14px] leading-[20px]">
                  {toast.message}
                </Text>
              </View>
            </ThemeScope>
          </Animated.View>
        )}
        {/* It shrinks, so that a sheet as tall as the screen does not push the toast off it. */}
        <View className="shrink" style={{ height: clearance + 8 }} />
      </View>
    </KeyboardAvoidingView>
  );
}
