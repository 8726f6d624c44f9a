import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorToken, MAX_FONT_SCALE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { mergeClasses } from '@/utils/classNames';

const VARIANT_CLASSES = {
  hero: 'font-semibold text-[42px] leading-[46px] tracking-[-1.2px]',
  title: 'font-bold text-[32px] leading-[38px] tracking-[-0.8px]',
  heading: 'font-bold text-[20px] leading-[26px] tracking-[-0.3px]',
  header: 'font-semibold text-[17px] leading-[22px]',
  label: 'font-semibold text-[15px] leading-[21px]',
  body: 'font-regular text-[15px] leading-[21px]',
  meta: 'font-regular text-[13px] leading-[18px]',
  caption: 'font-semibold text-[12px] leading-[16px]',
  overline: 'font-bold text-[12px] uppercase leading-[16px] tracking-[0.8px]',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  style,
  ...props
}: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      className={mergeClasses(VARIANT_CLASSES[variant], className)}
      style={[{ color: palette[color] }, style]}
    />
  );
}
