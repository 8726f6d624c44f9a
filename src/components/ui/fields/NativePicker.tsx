import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import type { ChoiceProps } from '@/components/ui/types';
import { usePalette } from '@/hooks/useTheme';
import { mergeClasses } from '@/utils/classNames';

import { SelectBox } from './SelectBox';

// Three rows of the wheel.
const INLINE_WHEEL_HEIGHT = 120;

interface NativePickerProps extends ChoiceProps<string> {
  label: string;
  hasError?: boolean;
  /** Puts the iOS wheel in the form itself, which saves the taps that open and close its sheet. */
  isInline?: boolean;
}

/** The platform's picker: a wheel in a sheet on iOS, and the system dialog on Android. */
export function NativePicker({
  label,
  options,
  value,
  onChange,
  hasError,
  isInline,
}: NativePickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: selectedOption?.value ?? '',
    onValueChange: (newValue: string) => newValue && onChange(newValue),
    children: (selectedOption
      ? options
      : [{ value: '', label: t('common.choose') }, ...options]
    ).map((option) => <Picker.Item key={option.value} {...option} />),
  };

  if (Platform.OS !== 'ios') {
    return (
      <View>
        <SelectBox label={label} text={selectedOption?.label} hasError={hasError} />
        <Picker {...pickerProps} prompt={label} style={[StyleSheet.absoluteFill, { opacity: 0 }]} />
      </View>
    );
  }
  if (isInline) {
    return (
      <View
        className={mergeClasses(
          'overflow-hidden rounded-xl border bg-surface',
          hasError ? 'border-danger' : 'border-border',
        )}
      >
        <Picker
          {...pickerProps}
          itemStyle={{ color: palette.foreground, fontSize: 17, height: INLINE_WHEEL_HEIGHT }}
        />
      </View>
    );
  }
  return (
    <>
      <SelectBox
        label={label}
        text={selectedOption?.label}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Picker {...pickerProps} itemStyle={{ color: palette.foreground }} />
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
