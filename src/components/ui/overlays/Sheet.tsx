import { useIsFocused } from 'expo-router';

import { Portal } from './Portal';
import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet, open for as long as it is mounted. Its children are 12 points apart. It is hidden
 * while another screen, such as one opened by a notification, covers the screen that owns it.
 */
export function Sheet(props: SheetProps) {
  const isFocused = useIsFocused();
  return isFocused ? (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  ) : null;
}
