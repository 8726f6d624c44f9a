import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulses its children and announces them as one loading element. QueryView adds it by itself. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: 12 }, !isMotionReduced && PULSE]}
    >
      {children}
    </Animated.View>
  );
}
