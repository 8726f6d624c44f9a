import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import { usePreferencesStore } from '@/stores/usePreferencesStore';

/** Returns the chosen or system colour scheme, and applies a choice to native pickers and dialogs. */
export function useAppearance(): ColorScheme {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return appearance === 'system' ? systemScheme : appearance;
}
