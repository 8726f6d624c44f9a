import { Switch } from 'react-native';

import { usePalette } from '@/hooks/useTheme';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'meta' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          accessible
          aria-label={rowProps.title}
          accessibilityHint={rowProps.meta ?? undefined}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: palette.muted, true: palette.accent }}
          thumbColor={palette.white}
        />
      }
    />
  );
}
