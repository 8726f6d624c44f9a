import { type ReactNode, useId, useLayoutEffect } from 'react';

import { removePortal, setPortal } from '@/stores/usePortalStore';

/**
 * Renders its children in OverlayHost, above every screen and the tab bar. Unlike a native modal,
 * it can close while a picker or another sheet opens, and toasts stay visible over it.
 *
 * `children` update one commit after their owner. Keep the state of a text input inside them, or
 * React Native resets the input to its previous value on each keystroke.
 */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  useLayoutEffect(() => setPortal(id, children), [id, children]);
  useLayoutEffect(() => () => removePortal(id), [id]);
  return null;
}
