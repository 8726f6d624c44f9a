import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';

import { type ColorScheme, PALETTES } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/useTheme';

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** A view in which every colour token takes its value from `scheme`. */
export function ThemeScope({ scheme, style, ...props }: ViewProps & { scheme: ColorScheme }) {
  return (
    <ColorSchemeContext value={scheme}>
      <View {...props} style={[VARIABLES[scheme], style]} />
    </ColorSchemeContext>
  );
}
