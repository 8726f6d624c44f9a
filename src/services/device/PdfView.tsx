import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '../types';

export function PdfView({ uri, onError }: PdfViewProps) {
  return (
    <PdfRendererView
      source={uri}
      onError={onError}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}
