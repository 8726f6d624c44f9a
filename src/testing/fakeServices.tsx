import { View } from 'react-native';
import initSqlJs from 'sql.js/dist/sql-wasm-inline';

import type { LocalFile, Services, SqlDatabase, SqlValue } from '@/services/types';

export const PHOTO: LocalFile = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  mime: 'image/jpeg',
  size: 1000,
};

/** Runs the app's real SQL on SQLite compiled to WebAssembly. */
async function createDatabase(): Promise<SqlDatabase> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters);
      return values.map(
        (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as Row,
      );
    },
  };
}

/** Fake device services. Passing the same object to launchApp again simulates a restart. */
export function createFakeServices() {
  const secureItems = new Map<string, string>();
  const database = createDatabase();
  return {
    apiUrl: 'https://api.sadyba.test',
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    openDatabase: () => database,
    push: {
      platform: 'ios',
      register: jest.fn().mockResolvedValue('push-token'),
      unregister: jest.fn().mockResolvedValue(undefined),
      isPermissionRefused: jest.fn().mockResolvedValue(false),
      onTokenChange: jest.fn().mockReturnValue(jest.fn()),
      onReceive: jest.fn().mockReturnValue(jest.fn()),
    },
    background: {
      defineTask: jest.fn(),
      setTaskEnabled: jest.fn(),
      setCallNotification: jest.fn(),
    },
    files: {
      pickPhotos: jest.fn().mockResolvedValue([PHOTO]),
      takePhoto: jest.fn().mockResolvedValue([PHOTO]),
      pickDocument: jest.fn().mockResolvedValue([]),
      createUploadPart: jest.fn(async () => new Blob([])),
      retainFile: jest.fn(async (file) => file),
      releaseFile: jest.fn().mockResolvedValue(undefined),
      downloadFile: jest.fn().mockResolvedValue('file:///download'),
      clearDownloads: jest.fn().mockResolvedValue(undefined),
    },
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareViewAsImage: jest.fn().mockResolvedValue(undefined),
      shareHtmlAsPdf: jest.fn().mockResolvedValue(undefined),
    },
    deviceControl: {
      keepScreenAwake: jest.fn(() => jest.fn()),
      allowRotation: jest.fn(() => jest.fn()),
      startSiren: jest.fn(() => jest.fn()),
    },
    authenticateUser: jest.fn().mockResolvedValue('success'),
    openBrowser: jest.fn().mockResolvedValue(undefined),
    Pager: ({ children }) => <View>{children}</View>,
    // A test fires the events of these views by their test ids.
    PdfView: (props) => <View testID="pdf-view" {...props} />,
    VideoPlayer: (props) => <View testID="video-player" {...props} />,
    QrScanner: (props) => <View testID="qr-scanner" {...props} />,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
