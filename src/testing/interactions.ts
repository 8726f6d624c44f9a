import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button, tab, choice or switch with `name`, and presses it. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole(/button|tab|radio|switch/, { name });
  const isSwitch = button.props.accessibilityRole === 'switch';
  await act(async () =>
    isSwitch ? fireEvent(button, 'valueChange', !button.props.value) : fireEvent.press(button),
  );
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
