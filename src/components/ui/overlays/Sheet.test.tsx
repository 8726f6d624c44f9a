import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MenuButton } from '@/components/ui/actions/MenuButton';
import { Text } from '@/components/ui/content/Text';
import { showConfirmation, showMenu } from '@/stores/useDialogStore';
import { pressButton } from '@/testing/interactions';
import { advanceTime, renderScreen, setOffline } from '@/testing/renderScreen';

import { Sheet } from './Sheet';

const CONFIRMATION = { title: 'Delete the post?', confirmLabel: 'Delete', onConfirm: jest.fn() };

function ScreenWithSheet() {
  return (
    <Sheet title="Reason" onClose={jest.fn()}>
      <Text>Sheet content</Text>
    </Sheet>
  );
}

test('of two stacked sheets, a screen reader reaches only the top one', async () => {
  await renderScreen(ScreenWithSheet);

  await act(async () => showConfirmation(CONFIRMATION));

  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  expect(screen.queryByText('Sheet content')).toBeNull();
});

test('a sheet does not cover a screen that opens above its own', async () => {
  await renderScreen(ScreenWithSheet);

  await act(async () => router.push('/entry-requests/e1'));

  expect(screen.queryByText('Sheet content', { includeHiddenElements: true })).toBeNull();
});

test('a sheet reappears on returning to its screen', async () => {
  await renderScreen(ScreenWithSheet);
  await act(async () => router.push('/entry-requests/e1'));

  await act(async () => router.back());

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});

test('a confirmation that requires the network is disabled offline', async () => {
  await renderScreen(() => null);
  await act(async () => showConfirmation({ ...CONFIRMATION, requiresNetwork: true }));

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('only the menu items that require the network are disabled offline', async () => {
  await renderScreen(() => null);
  await act(async () =>
    showMenu('Post', [
      { label: 'Share', onPress: jest.fn() },
      { label: 'Pin', requiresNetwork: true, onPress: jest.fn() },
    ]),
  );

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Pin' })).toBeDisabled();
});

test('a confirmation that requires the network says why it is disabled', async () => {
  await renderScreen(() => null);
  await act(async () => showConfirmation({ ...CONFIRMATION, requiresNetwork: true }));

  await setOffline(true);

  expect(screen.getByText('You’re offline. Changes need a connection.')).toBeOnTheScreen();
});

test('a confirmation of a local action stays enabled offline', async () => {
  await renderScreen(() => null);
  await act(async () => showConfirmation(CONFIRMATION));

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('the open menu of a record is disabled when the phone goes offline', async () => {
  const items = [{ label: 'Pin', onPress: jest.fn() }];
  await renderScreen(() => <MenuButton title="Post" items={items} isLoading={false} />);
  await pressButton('Actions');

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Pin' })).toBeDisabled();
});

test.each([
  ['a long drag closes', { translationY: 150, velocityY: 0 }, 1],
  ['a fast drag closes', { translationY: 30, velocityY: 1500 }, 1],
  ['a short, slow drag does not close', { translationY: 30, velocityY: 0 }, 0],
])('%s a sheet', async (_name, drag, expectedCallCount) => {
  const onClose = jest.fn();
  await renderScreen(() => (
    <Sheet title="Reason" onClose={onClose}>
      <Text>Sheet content</Text>
    </Sheet>
  ));

  fireGestureHandler(getByGestureTestId('sheet-drag'), [drag]);
  await advanceTime(0);

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
