import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type ColorToken = keyof typeof palettes.light;
export type Palette = Record<ColorToken, string>;
export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'info';

export const PALETTES: Record<ColorScheme, Palette> = palettes;

/** The text and background tokens of a badge, notice or icon tile. */
export const TONE_COLORS: Record<Tone, { text: ColorToken; tint: ColorToken }> = {
  neutral: { text: 'foreground', tint: 'inset' },
  success: { text: 'success', tint: 'success-tint' },
  warning: { text: 'warning', tint: 'warning-tint' },
  danger: { text: 'danger', tint: 'danger-tint' },
  info: { text: 'info', tint: 'info-tint' },
};

/** Layouts hold up to 200% text. iOS offers over 350%, at which single words exceed the screen. */
export const MAX_FONT_SCALE = 2;
/** Below this window width, the longer Ukrainian labels need a narrow layout. */
export const MIN_REGULAR_WIDTH = 360;
export const GUTTER = 16;
export const TAB_BAR_HEIGHT = 64;
export const MOTION_DURATION_MS = 240;
export const FLOATING_SHADOW = { boxShadow: '0 6px 20px rgba(26, 23, 20, 0.12)' };
