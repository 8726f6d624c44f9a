import { VideoPlayer } from '@/services/device/VideoPlayer';
import type { Services } from '@/services/types';
import { openDatabaseAsync } from 'expo-sqlite';
import { captureRef } from 'react-native-view-shot';

import { FakePushService } from '../FakePushService';
import { browserFiles } from './browserFiles';
import { Pager } from './Pager';
import { PdfView } from './PdfView';
import { QrScanner } from './QrScanner';

/** Set this key in local storage to act as a phone with no biometrics and no passcode. */
const NO_PASSCODE_KEY = 'dev.noPasscode';

/** Logs a device service call to the console, where end-to-end tests read it. */
function logCall(name: string, detail = ''): void {
  console.info(`[device] ${name} ${detail}`.trim());
}

function logEffect(name: string): () => void {
  logCall(name, 'on');
  return () => logCall(name, 'off');
}

function saveFile(url: string, name: string): void {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}

export function createPreviewServices(apiUrl: string, standInUrl: string): Services {
  return {
    apiUrl,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    openDatabase: () => openDatabaseAsync('sadyba.db'),
    push: new FakePushService(standInUrl),
    background: {
      defineTask: () => undefined,
      setTaskEnabled: (isEnabled) => logCall('backgroundTask', isEnabled ? 'on' : 'off'),
      setCallNotification: (notification) => logCall('callNotification', notification?.title),
    },
    files: browserFiles,
    sharing: {
      shareText: async (text) => logCall('shareText', text),
      shareFile: async (uri) => saveFile(uri, ''),
      shareViewAsImage: async (view) =>
        saveFile(await captureRef(view.current ?? view, { result: 'data-uri' }), 'picture.png'),
      shareHtmlAsPdf: async (html) =>
        saveFile(URL.createObjectURL(new Blob([html], { type: 'text/html' })), 'sheet.html'),
    },
    deviceControl: {
      keepScreenAwake: () => logEffect('keepScreenAwake'),
      allowRotation: () => logEffect('allowRotation'),
      startSiren: () => logEffect('siren'),
    },
    async authenticateUser(prompt) {
      if (localStorage.getItem(NO_PASSCODE_KEY) !== null) {
        return 'unavailable';
      }
      return confirm(prompt) ? 'success' : 'cancelled';
    },
    async openBrowser(url) {
      open(url, '_blank', 'noopener');
    },
    Pager,
    PdfView,
    VideoPlayer,
    QrScanner,
  };
}
