import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';
import { usePalette, useScheme } from '@/hooks/useTheme';
import { mergeClasses } from '@/utils/classNames';

interface InputProps extends TextInputProps {
  'aria-label': string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ hasError, className, onFocus, onBlur, ...props }: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const scheme = useScheme();
  const palette = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={scheme}
      placeholderTextColor={palette.muted}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      className={mergeClasses(
        'min-h-14 rounded-xl border border-border bg-surface px-4 font-regular text-[16px] text-foreground',
        props.multiline && 'min-h-32 py-4',
        isFocused && 'border-foreground',
        hasError && 'border-danger',
        className,
      )}
    />
  );
}
