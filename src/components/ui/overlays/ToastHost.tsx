import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { FLOATING_SHADOW, MOTION_DURATION_MS } from '@/constants/theme';
import { useToastStore } from '@/stores/useToastStore';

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

/** Shows the toast over the header, clear of footers, sheets, the tab bar and the keyboard. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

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
    <View
      pointerEvents="none"
      className="absolute inset-x-4 items-center"
      style={{ top: insets.top + 8 }}
    >
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={{ maxWidth: '100%' }}
        >
          <View
            role="alert"
            className="flex-row items-center gap-2 rounded-3xl border border-border bg-raised px-4 py-3"
            style={FLOATING_SHADOW}
          >
            <Icon icon={KINDS[toast.kind].icon} size={18} color={KINDS[toast.kind].color} />
            <Text className="shrink font-medium text-[14px] leading-[20px]">{toast.message}</Text>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
