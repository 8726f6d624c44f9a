import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { openBrowserAsync } from 'expo-web-browser';

import type { Services } from '../types';
import { authenticateUser } from './authentication';
import { createBackgroundService } from './background';
import { deviceControl, lockPortraitOrientation } from './deviceControl';
import { files } from './files';
import { Pager } from './Pager';
import { PdfView } from './PdfView';
import { createPushService } from './push';
import { QrScanner } from './QrScanner';
import { sharing } from './sharing';
import { VideoPlayer } from './VideoPlayer';

// Readable while the phone is locked, and never restored to another phone from a backup.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceServices(apiUrl: string): Services {
  lockPortraitOrientation();
  return {
    apiUrl,
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      deleteItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    openDatabase: () => openDatabaseAsync('sadyba.db'),
    openBrowser: async (url) => {
      await openBrowserAsync(url);
    },
    push: createPushService(),
    background: createBackgroundService(),
    files,
    sharing,
    deviceControl,
    authenticateUser,
    Pager,
    PdfView,
    VideoPlayer,
    QrScanner,
  };
}
