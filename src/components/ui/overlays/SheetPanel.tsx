import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/content/Text';
import { Notice } from '@/components/ui/states/Notice';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useSheetDrag } from '@/hooks/useSheetDrag';
import { useToastClearance } from '@/hooks/useToastClearance';
import { useIsOffline } from '@/stores/useConnectionStore';

export interface SheetProps {
  title: string;
  /** While offline, says why the sheet's action is disabled: the scrim covers the screen's banner. */
  requiresNetwork?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The scrim and the panel of a Sheet. Dragging its handle or title down calls `onClose`. */
export function SheetPanel({ title, requiresNetwork, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const drag = useSheetDrag(onClose);
  const handleLayout = useToastClearance(true);
  useBackHandler(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <View className="absolute inset-0 bg-scrim" />
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          className="grow"
          style={{ minHeight: insets.top + 44 }}
        />
        <Animated.View style={[{ flexShrink: 1 }, drag.style]}>
          <View
            onLayout={handleLayout}
            className="shrink rounded-t-3xl border-x border-t border-border bg-background"
          >
            <GestureDetector gesture={drag.gesture}>
              <View collapsable={false} className="gap-4 px-4 pb-3 pt-2.5">
                <View className="h-1 w-10 self-center rounded-full bg-border" />
                <Text role="heading" variant="heading">
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                gap: 12,
                paddingHorizontal: 16,
                paddingBottom: insets.bottom + 16,
              }}
            >
              {requiresNetwork && isOffline && (
                <Notice icon={WifiOff} tone="warning" message={t('common.offline.banner')} />
              )}
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}
