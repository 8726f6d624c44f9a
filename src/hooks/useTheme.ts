import { createContext, use } from 'react';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** For the props that take a colour value. Elsewhere, name the token in `className`. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
