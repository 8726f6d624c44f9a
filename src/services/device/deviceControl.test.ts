import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { deviceControl } from './deviceControl';

const mockPlayer = { play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: async () => undefined,
}));
jest.mock('@assets/siren.wav', () => 1);

beforeEach(() => {
  jest.clearAllMocks();
});

test('the siren vibrates when its sound cannot play', async () => {
  mockPlayer.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });

  deviceControl.startSiren();

  await waitFor(() => expect(Sentry.captureException).toHaveBeenCalled());
  expect(Vibration.vibrate).toHaveBeenCalled();
});

test('a siren stopped before the audio mode is set never plays', async () => {
  const stopSiren = deviceControl.startSiren();

  stopSiren();
  await new Promise((resolve) => setTimeout(resolve, 0));

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('stopping the siren releases its native player', () => {
  const stopSiren = deviceControl.startSiren();

  stopSiren();

  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});
