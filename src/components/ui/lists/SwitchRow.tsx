import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { mergeClasses } from '@/utils/classNames';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'meta' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.meta ?? undefined}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <Row
        {...rowProps}
        trailing={
          <View
            className={mergeClasses(
              'h-7 w-12 justify-center rounded-full border px-1',
              isOn ? 'items-end border-foreground bg-foreground' : 'border-muted bg-inset',
              isDisabled && 'opacity-40',
            )}
          >
            <View
              className={mergeClasses('size-5 rounded-full', isOn ? 'bg-background' : 'bg-muted')}
            />
          </View>
        }
      />
    </Touchable>
  );
}
