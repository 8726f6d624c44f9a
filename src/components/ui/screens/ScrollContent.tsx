import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GUTTER } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefresh } from '@/hooks/useRefresh';
import { usePalette } from '@/hooks/useTheme';

// Keeps the focused input, with its error line, clear of the footer above the keyboard.
const KEYBOARD_CLEARANCE = 120;

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a screen: gutters, a 12-point gap, and room for the keyboard. */
export function ScrollContent({ children, onRefresh }: ScrollContentProps) {
  const refreshProps = useRefresh(onRefresh);
  const bottomInset = useBottomInset();
  const palette = usePalette();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} tintColor={palette.muted} />}
      contentContainerStyle={{
        flexGrow: 1,
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingBottom: bottomInset + GUTTER,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
