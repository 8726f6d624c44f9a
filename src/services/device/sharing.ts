import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '../types';

const A4_POINTS = { width: 595, height: 842 };

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: (uri, mime) => shareAsync(uri, { mimeType: mime }),

  async shareViewAsImage(view) {
    const path = await captureRef(view, { format: 'png' });
    // iOS returns a bare path, and expo-sharing takes only a file URI.
    await shareAsync(path.startsWith('/') ? `file://${path}` : path, { mimeType: 'image/png' });
  },

  async shareHtmlAsPdf(html) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
