import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False while the app is in the background. watchConnection keeps `focusManager` up to date. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
