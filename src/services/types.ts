import type { ComponentType, ReactElement, RefObject } from 'react';
import type { View } from 'react-native';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface PushMessage {
  title: string;
  notificationId: string;
  userId: string;
  /** The route that a tap opens. */
  path: string;
  isTapped: boolean;
}

export interface PushService {
  platform: 'ios' | 'android';
  /** Asks for permission at most once a launch. Returns the device token, or null if refused. */
  register(): Promise<string | null>;
  unregister(): Promise<void>;
  isPermissionRefused(): Promise<boolean>;
  /** Reports that the system has replaced the token. Returns a function that unsubscribes. */
  onTokenChange(handler: () => void): () => void;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  size: number;
}

export class PermissionDeniedError extends Error {}

/** Each picker returns an empty list if the user cancels. Photos come back downsized. */
export interface FileService {
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
  /** Throws PermissionDeniedError if camera access is refused. */
  takePhoto(): Promise<LocalFile[]>;
  pickDocument(mimeTypes: string[]): Promise<LocalFile[]>;
  createUploadPart(file: LocalFile): Promise<Blob>;
  /** Copies a picked file to storage that the system never clears, for the offline queue. */
  retainFile(file: LocalFile): Promise<LocalFile>;
  releaseFile(file: LocalFile): Promise<void>;
  /** Returns the local URI. `cacheKey` names the directory, and `name` the file within it. */
  downloadFile(source: {
    url: string;
    headers: Record<string, string>;
    cacheKey: string;
    name: string;
    /** Stores the file where the system never clears it, until `clearDownloads`. */
    isRetained?: boolean;
  }): Promise<string>;
  clearDownloads(): Promise<void>;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mime?: string): Promise<void>;
  shareViewAsImage(view: RefObject<View | null>): Promise<void>;
  shareHtmlAsPdf(html: string): Promise<void>;
}

export type AuthenticationResult = 'success' | 'cancelled' | 'unavailable';

/** Each function returns its cleanup function. */
export interface DeviceControlService {
  keepScreenAwake(): () => void;
  allowRotation(): () => void;
  /** Sounds and vibrates, also in silent mode. */
  startSiren(): () => void;
}

export interface CallNotification {
  title: string;
  body: string;
  /** The label of the action that dials `phone`. */
  callLabel: string;
  phone: string;
}

/** What the app does while it is not on screen. */
export interface BackgroundService {
  /** Call it before the first render: the system may start the app for `runTask` alone. */
  defineTask(runTask: () => Promise<void>): void;
  /** While enabled, the system runs the task when it chooses to, and only with a network. */
  setTaskEnabled(isEnabled: boolean): void;
  /** Shows a silent local notification, or removes it if `notification` is null. */
  setCallNotification(notification: CallNotification | null): void;
}

export interface PagerProps {
  onIndexChange: (index: number) => void;
  children: ReactElement[];
}

export interface PdfViewProps {
  uri: string;
  onError: () => void;
}

export interface VideoPlayerProps {
  uri: string;
  /** Called about once a second with the playback position in seconds. */
  onProgress: (position: number) => void;
  onError: () => void;
}

export interface QrScannerProps {
  onScan: (text: string) => void;
  onPermissionDenied: () => void;
}

/** Everything that depends on the device. Each view fills its parent. */
export interface Services {
  apiUrl: string;
  secureStorage: SecureStorage;
  openDatabase(): Promise<SqlDatabase>;
  push: PushService;
  background: BackgroundService;
  files: FileService;
  sharing: SharingService;
  deviceControl: DeviceControlService;
  /** Asks for biometrics or the passcode. */
  authenticateUser(prompt: string): Promise<AuthenticationResult>;
  openBrowser(url: string): Promise<void>;
  Pager: ComponentType<PagerProps>;
  PdfView: ComponentType<PdfViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
