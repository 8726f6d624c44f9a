import { act, renderHook } from '@testing-library/react-native';

import { useSearchTerm } from './useSearchTerm';

beforeEach(() => {
  jest.useFakeTimers();
});

test('the term stays unchanged while typing continues', () => {
  const { result, rerender } = renderHook(useSearchTerm, { initialProps: '' });

  for (const text of ['k', 'ko', 'kov']) {
    rerender(text);
    act(() => jest.advanceTimersByTime(200));
  }

  expect(result.current).toBe('');
});

test('the term is the trimmed text once typing pauses', () => {
  const { result, rerender } = renderHook(useSearchTerm, { initialProps: '' });

  rerender(' koval ');
  act(() => jest.advanceTimersByTime(250));

  expect(result.current).toBe('koval');
});

test('clearing the input clears the term at once', () => {
  const { result, rerender } = renderHook(useSearchTerm, { initialProps: 'koval' });

  rerender('');

  expect(result.current).toBe('');
});
