import { type ReactNode, useId, useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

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
  const [failure, setFailure] = useState<{ error: unknown }>();
  useLayoutEffect(() => {
    setPortal(
      id,
      <ErrorBoundary fallback={null} onError={(error) => setFailure({ error })}>
        {children}
      </ErrorBoundary>,
    );
  }, [id, children]);
  useLayoutEffect(() => () => removePortal(id), [id]);
  // The outlet is outside every screen, so the owner's error boundary must get the error from here.
  if (failure) {
    throw failure.error;
  }
  return null;
}
