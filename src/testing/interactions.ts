import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Android's native switch names its value `on`. */
export function isSwitchOn({ props }: { props: { value?: boolean; on?: boolean } }): boolean {
  return !!(props.value ?? props.on);
}

/** Waits for a button, tab, choice or switch with `name`, and presses it. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole(/button|tab|radio|checkbox|switch/, { name });
  const isSwitch = button.props.accessibilityRole === 'switch';
  await act(async () =>
    isSwitch ? fireEvent(button, 'valueChange', !isSwitchOn(button)) : fireEvent.press(button),
  );
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Chooses the `HH:mm` time of the InstantField with `label`. iOS shows its picker in a sheet. */
export async function chooseTime(label: string, time: string) {
  const pickerLabel = `${label}, time`;
  if (Platform.OS === 'ios') {
    await pressButton(new RegExp(`^${pickerLabel}`));
  }
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === pickerLabel);
  await act(async () => picker?.props.onValueChange(time));
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}
