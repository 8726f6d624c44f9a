import Siren from 'lucide-react-native/icons/siren';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { useHasSeveralMemberships } from '@/hooks/accounts/useMemberships';
import { PANIC_HOLD_MS, usePanicHold, useRaisePanic } from '@/hooks/alarms/usePanic';
import { useUser } from '@/hooks/useSession';
import { usePalette } from '@/hooks/useTheme';
import { formatMembership, formatMembershipTitle } from '@/services/memberships';
import { showConfirmation } from '@/stores/useDialogStore';
import { joinMeta } from '@/utils/text';

const PROGRESS_ANIMATION = {
  animationName: { from: { width: '0%' }, to: { width: '100%' } },
  animationDuration: PANIC_HOLD_MS,
  animationTimingFunction: 'linear',
} as const;

/** A long press sends the panic. A tap opens a confirmation, for screen readers and switch control. */
export function PanicButton() {
  const { t } = useTranslation();
  const palette = usePalette();
  const user = useUser();
  const hasSeveralMemberships = useHasSeveralMemberships();
  const confirmTitle = hasSeveralMemberships
    ? t('accounts.memberships.panicTitle', { name: formatMembership(user) })
    : t('alarms.panic.confirmTitle');
  const raisePanic = useRaisePanic();
  // Pressable calls onPress on release even after a completed hold.
  const isHoldCompletedRef = useRef(false);
  const { isHeld, startHold, endHold } = usePanicHold(() => {
    isHoldCompletedRef.current = true;
    raisePanic();
  });

  function handlePressIn(): void {
    isHoldCompletedRef.current = false;
    startHold();
  }

  function handlePress(): void {
    if (!isHoldCompletedRef.current) {
      showConfirmation({
        title: confirmTitle,
        message: t('alarms.panic.confirmMessage'),
        confirmLabel: t('alarms.panic.confirm'),
        isDestructive: true,
        onConfirm: raisePanic,
      });
    }
    isHoldCompletedRef.current = false;
  }

  return (
    <Pressable
      role="button"
      aria-label={t('alarms.panic.title')}
      accessibilityHint={confirmTitle}
      onPressIn={handlePressIn}
      onPressOut={endHold}
      onPress={handlePress}
      className="overflow-hidden rounded-2xl bg-panic"
    >
      {isHeld && (
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, PROGRESS_ANIMATION]}
        />
      )}
      <View className="min-h-16 flex-row items-center justify-center gap-3 px-4 py-2">
        <Icon icon={Siren} size={26} color="white" />
        <View className="shrink">
          <Text variant="header" color="white">
            {t('alarms.panic.title')}
          </Text>
          {hasSeveralMemberships && (
            <Text variant="label" color="white" numberOfLines={2}>
              {formatMembership(user)}
            </Text>
          )}
          <Text variant="meta" color="white">
            {joinMeta(
              !hasSeveralMemberships && formatMembershipTitle(user),
              t('alarms.panic.hold'),
            )}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
