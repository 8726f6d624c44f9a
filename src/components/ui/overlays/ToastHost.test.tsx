import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { showToast } from '@/stores/useToastStore';
import { renderScreen } from '@/testing/renderScreen';

test('an error toast closes with its screen', async () => {
  await renderScreen(() => null);
  await act(async () => showToast('Check the marked fields.', 'error'));

  await act(async () => router.back());

  expect(screen.queryByText('Check the marked fields.')).toBeNull();
});

test('a success toast stays after its screen closes', async () => {
  await renderScreen(() => null);
  await act(async () => showToast('Saved'));

  await act(async () => router.back());

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
