import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { isPdfEncrypted } from '@/domain/files/pdfEncryption';

import type { PdfViewProps } from '../types';

/**
 * The library's Android view opens `source` as a path without decoding it, and does not catch the
 * SecurityException that a password causes. Its iOS view needs the URL and handles passwords.
 */
async function getRendererSource(uri: string): Promise<string> {
  if (Platform.OS !== 'android') {
    return uri;
  }
  if (isPdfEncrypted(await new File(uri).bytes())) {
    throw new Error('The PDF at `uri` is encrypted');
  }
  return decodeURIComponent(uri);
}

export function PdfView({ uri, onError }: PdfViewProps) {
  const [source, setSource] = useState<string>();
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    getRendererSource(uri).then(setSource, () => handleError());
  }, [uri]);

  return source ? (
    <PdfRendererView
      source={source}
      onError={onError}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  ) : null;
}
