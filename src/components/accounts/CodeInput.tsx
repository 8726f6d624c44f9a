import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { mergeClasses } from '@/utils/classNames';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Digits appended to `previousCode` replace it if the result would exceed CODE_LENGTH. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const replacesCode = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(replacesCode ? previousCode.length : 0).slice(0, CODE_LENGTH);
}

/** Six boxes under one transparent input, so that paste and autofill work. */
export function CodeInput({ label, code, hasError, onChange }: CodeInputProps) {
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_item, index) => (
          <View
            key={index}
            className={mergeClasses(
              'min-h-[60px] flex-1 items-center justify-center rounded-xl border border-border bg-surface',
              index === code.length && 'border-foreground',
              hasError && 'border-danger',
            )}
          >
            <Text variant="heading" className="text-[24px] leading-[30px]">
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        value={code}
        onChangeText={(text) => onChange(parseCode(text, code))}
        inputMode="numeric"
        autoComplete="one-time-code"
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
