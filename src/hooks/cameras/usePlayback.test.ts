import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { usePlayback } from './usePlayback';

function renderAfterBackground() {
  jest.useFakeTimers();
  const { result } = renderHook(usePlayback);
  act(() => focusManager.setFocused(false));
  act(() => jest.advanceTimersByTime(60_000));
  act(() => focusManager.setFocused(true));
  return result;
}

test('time in the background does not count as a stall', () => {
  expect(renderAfterBackground().current.status).toBe('connecting');
});

test('a stream that does not resume after the background fails', () => {
  const result = renderAfterBackground();

  act(() => jest.advanceTimersByTime(15_000));

  expect(result.current.status).toBe('failed');
});
