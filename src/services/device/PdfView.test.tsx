import { act, render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { PdfView } from './PdfView';

const PATH = 'file:///cache/downloads/1/Акт робіт.pdf';
const mockReadBytes = jest.fn();

jest.mock('react-native-pdf-renderer', () => ({ __esModule: true, default: jest.fn(() => null) }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ bytes: mockReadBytes })) }));

async function renderPdf(platform: 'ios' | 'android', content: string) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(PdfRendererView).mockClear();
  mockReadBytes.mockResolvedValue(Uint8Array.from(content, (letter) => letter.charCodeAt(0)));
  const onError = jest.fn();
  render(<PdfView uri={encodeURI(PATH)} onError={onError} />);
  await act(() => Promise.resolve());
  return onError;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', PATH],
  ['ios', encodeURI(PATH)],
] as const)('the %s renderer gets the source that it can open', async (platform, expected) => {
  await renderPdf(platform, '%PDF-1.4');

  await waitFor(() =>
    expect(jest.mocked(PdfRendererView).mock.lastCall?.[0].source).toBe(expected),
  );
});

test('an encrypted PDF never reaches the Android renderer', async () => {
  const onError = await renderPdf('android', 'trailer<</Encrypt 7 0 R>>');

  await waitFor(() => expect(onError).toHaveBeenCalled());
  expect(PdfRendererView).not.toHaveBeenCalled();
});
