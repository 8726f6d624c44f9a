import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/content/Text';
import { Notice } from '@/components/ui/states/Notice';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useIsOffline } from '@/stores/useConnectionStore';

export interface SheetProps {
  title: string;
  /** While offline, says why the sheet's action is disabled: the scrim covers the screen's banner. */
  requiresNetwork?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The scrim and the panel of a Sheet. */
export function SheetPanel({ title, requiresNetwork, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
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
        <Animated.View
          entering={SlideInDown.duration(MOTION_DURATION_MS)}
          style={{ flexShrink: 1 }}
        >
          <View className="shrink rounded-t-3xl border-x border-t border-border bg-background">
            <View className="my-2.5 h-1 w-10 self-center rounded-full bg-border" />
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                gap: 12,
                padding: 16,
                paddingTop: 6,
                paddingBottom: insets.bottom + 16,
              }}
            >
              <Text role="heading" variant="heading">
                {title}
              </Text>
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
