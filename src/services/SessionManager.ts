import { Image } from 'expo-image';

import { httpClient } from '@/http/client';
import { signOut } from '@/http/generated/api';
import type { SignInResponse, UserResponse } from '@/http/generated/api.schemas';
import { queryClient } from '@/http/queryClient';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { closeDialog } from '@/stores/useDialogStore';
import { usePreferencesStore } from '@/stores/usePreferencesStore';
import { useSessionStore } from '@/stores/useSessionStore';
import { useUploadStore } from '@/stores/useUploadStore';

import { reportError, setCrashReportUser } from './crashReports';
import { migrateDatabase } from './database';
import { clearQueries, persistQueries, restoreQueries } from './queryCache';
import { OfflineQueue } from './queue/OfflineQueue';
import { watchUnsentPanic } from './queue/panicBackground';
import { keepAwakeWhilePanicIsQueued } from './queue/panicWakeLock';
import { connectSocket } from './socket';
import type { Services, SqlDatabase } from './types';

export const SESSION_STORAGE_KEY = 'session';
export const PROFILE_QUERY_KEY = ['profile'] as const;
const SIGN_OUT_TIMEOUT_MS = 5000;

/** Starts and stops all that belongs to the signed-in user: cache, offline queue and socket. */
export class SessionManager {
  private static runningManager: SessionManager | undefined;
  queue: OfflineQueue | undefined;
  private stopFunctions: (() => void)[] = [];

  private constructor(
    private readonly services: Services,
    private readonly database: SqlDatabase,
  ) {}

  /** Opens local storage and resumes the stored session, without waiting for the network. */
  static async restoreSession(services: Services): Promise<SessionManager> {
    httpClient.defaults.baseURL = services.apiUrl;
    const [database] = await Promise.all([
      services.openDatabase(),
      usePreferencesStore.persist.rehydrate(),
    ]);
    await migrateDatabase(database);
    if (!usePreferencesStore.getState().hasLaunched) {
      await services.secureStorage.deleteItem(SESSION_STORAGE_KEY);
      usePreferencesStore.setState({ hasLaunched: true });
    }
    const manager = new SessionManager(services, database);
    // An entry that Android's keystore cannot decrypt fails at every start; a sign-in replaces it.
    const storedSession = await services.secureStorage
      .getItem(SESSION_STORAGE_KEY)
      .catch(reportError);
    if (storedSession) {
      await manager.startSession(JSON.parse(storedSession));
    }
    return manager;
  }

  /** The background task. It resumes the stored session if the system started the app for it. */
  static async flushQueueInBackground(services: Services): Promise<void> {
    if (SessionManager.runningManager) {
      return SessionManager.runningManager.queue?.flushQueue();
    }
    const manager = await SessionManager.restoreSession(services);
    if (!manager.queue) {
      return services.background.setTaskEnabled(false);
    }
    await manager.queue.flushQueue();
    manager.stopSession();
  }

  async signIn(credentials: SignInResponse): Promise<void> {
    await clearQueries(this.database);
    await this.services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(credentials));
    await this.startSession(credentials);
  }

  /** Ends the local session even if the sign-out request fails. */
  async signOut(): Promise<void> {
    await signOut({ timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => undefined);
    await this.endSession();
  }

  /** Deletes the local session and cache. The user's queue items stay in SQLite until they sign in again. */
  async endSession(): Promise<void> {
    this.stopSession();
    useSessionStore.setState({ session: null, isRejected: false });
    useUploadStore.setState({}, true);
    closeDialog();
    setCrashReportUser(null);
    const outcomes = await Promise.allSettled([
      this.services.secureStorage.deleteItem(SESSION_STORAGE_KEY),
      clearQueries(this.database),
      this.services.files.clearDownloads(),
      this.services.push.unregister(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
    outcomes.forEach((outcome) => outcome.status === 'rejected' && reportError(outcome.reason));
  }

  /** Stops background work and leaves stored data as it is. */
  stopSession(): void {
    this.stopFunctions.splice(0).forEach((stop) => stop());
    if (SessionManager.runningManager === this) {
      SessionManager.runningManager = undefined;
    }
  }

  private async startSession({ token, user }: SignInResponse): Promise<void> {
    const queue = new OfflineQueue(this.services, this.database, user.id);
    // `user` dates from the sign-in, so `updatedAt: 0` lets a cached profile replace it.
    queryClient.setQueryData<UserResponse>(PROFILE_QUERY_KEY, user, { updatedAt: 0 });
    await Promise.all([restoreQueries(this.database, user.id), queue.loadItems()]);
    this.queue = queue;
    SessionManager.runningManager = this;
    setCrashReportUser(user.id);
    useSessionStore.setState({ session: { token, userId: user.id }, isRejected: false });
    this.stopFunctions = [
      () => queue.stopSending(),
      keepAwakeWhilePanicIsQueued(queue, this.services.deviceControl),
      watchUnsentPanic(queue, this.services.background),
      persistQueries(this.database, user.id),
      connectSocket(this.services.apiUrl, token),
      useConnectionStore.subscribe((state) => state.isServerReachable && void queue.flushQueue()),
      useSessionStore.subscribe((state) => state.isRejected && void this.endSession()),
    ];
    void queue.flushQueue();
  }
}
