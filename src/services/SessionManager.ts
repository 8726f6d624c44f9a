import { Image } from 'expo-image';

import { applyMembership } from '@/domain/accounts/memberships';
import { getMembershipOptions, httpClient } from '@/http/client';
import { signOut } from '@/http/generated/api';
import type {
  MembershipResponse,
  SignInResponse,
  UserResponse,
} from '@/http/generated/api.schemas';
import { queryClient } from '@/http/queryClient';
import { useConnectionStore } from '@/stores/useConnectionStore';
import { closeDialog } from '@/stores/useDialogStore';
import { usePreferencesStore } from '@/stores/usePreferencesStore';
import { useServerClockStore } from '@/stores/useServerClockStore';
import { isSelectedMembership, useSessionStore } from '@/stores/useSessionStore';
import { showToast } from '@/stores/useToastStore';
import { useUploadStore } from '@/stores/useUploadStore';

import { reportError, setCrashReportUser } from './crashReports';
import { migrateDatabase } from './database';
import { i18n } from './i18n';
import {
  formatMembership,
  getCachedMemberships,
  MEMBERSHIPS_QUERY,
  watchMemberships,
} from './memberships';
import {
  ACCOUNT_CACHE_ID,
  clearQueries,
  deleteStoredQueries,
  persistQueries,
  readQueries,
  replaceQueries,
  restoreQueries,
} from './queryCache';
import { OfflineQueue } from './queue/OfflineQueue';
import { watchUnsentPanic } from './queue/panicBackground';
import { keepAwakeWhilePanicIsQueued } from './queue/panicWakeLock';
import { connectSocket } from './socket';
import type { Services, SqlDatabase } from './types';

export const SESSION_STORAGE_KEY = 'session';
export const PROFILE_QUERY_KEY = ['profile'] as const;
const SIGN_OUT_TIMEOUT_MS = 5000;

/** Starts and stops all that belongs to the signed-in account: caches, offline queue and socket. */
export class SessionManager {
  private static runningManager: SessionManager | undefined;
  queue: OfflineQueue | undefined;
  private stopFunctions: (() => void)[] = [];
  private stopPersisting: (() => void) | undefined;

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
      useServerClockStore.persist.rehydrate(),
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

  /**
   * Switches to another membership of the account, without the network if the phone knows of it,
   * and then opens `path`. Returns false if the account has no such membership.
   */
  async selectMembership(membershipId: string, path?: string): Promise<boolean> {
    const isTarget = ({ id }: MembershipResponse) => id === membershipId;
    const membership =
      getCachedMemberships().find(isTarget) ??
      (await queryClient.fetchQuery({ ...MEMBERSHIPS_QUERY, staleTime: 0 })).find(isTarget);
    const queries = await readQueries(this.database, membershipId);
    const { session } = useSessionStore.getState();
    const profile = queryClient.getQueryData<UserResponse>(PROFILE_QUERY_KEY);
    if (!membership || !session || !profile) {
      return false;
    }
    if (session.userId === membershipId) {
      useSessionStore.setState({ pendingPath: path ?? null });
      return true;
    }
    // No await until the store changes, so that no screen renders with another membership's data.
    const user = applyMembership(profile, membership);
    this.stopPersisting?.();
    replaceQueries(queries);
    queryClient.setQueryData<UserResponse>(PROFILE_QUERY_KEY, user, { updatedAt: 0 });
    this.stopPersisting = persistQueries(this.database, membershipId);
    this.queue?.selectMembership(membershipId);
    setCrashReportUser(membershipId);
    closeDialog();
    const { token } = session;
    useSessionStore.setState({
      session: { token, userId: membershipId },
      pendingPath: path ?? null,
    });
    await this.services.secureStorage
      .setItem(SESSION_STORAGE_KEY, JSON.stringify({ token, user }))
      .catch(reportError);
    await this.queue?.adoptGateRecords(user);
    await this.queue?.loadItems();
    void this.queue?.flushQueue();
    return true;
  }

  /** Ends the local session even if the sign-out request fails. */
  async signOut(): Promise<void> {
    await signOut({ ...getMembershipOptions(null), timeout: SIGN_OUT_TIMEOUT_MS }).catch(
      () => undefined,
    );
    await this.endSession();
  }

  /** Deletes the local session and cache. The user's queue items stay in SQLite until they sign in again. */
  async endSession(): Promise<void> {
    this.stopSession();
    useSessionStore.setState({
      session: null,
      membershipIds: [],
      pendingPath: null,
      isRejected: false,
    });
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
    this.stopPersisting?.();
    if (SessionManager.runningManager === this) {
      SessionManager.runningManager = undefined;
    }
  }

  /** Leaves the selected membership if it has ended, and deletes what ended ones stored. */
  private async applyMemberships(memberships: MembershipResponse[]): Promise<void> {
    const membershipIds = memberships.map(({ id }) => id);
    const endedIds = useSessionStore
      .getState()
      .membershipIds.filter((id) => !membershipIds.includes(id));
    useSessionStore.setState({ membershipIds });
    const profile = queryClient.getQueryData<UserResponse>(PROFILE_QUERY_KEY);
    if (profile && membershipIds[0] && !membershipIds.some(isSelectedMembership)) {
      await this.selectMembership(membershipIds[0]);
      showToast(i18n.t('accounts.memberships.ended', { name: formatMembership(profile) }), 'info');
    }
    for (const endedId of endedIds) {
      await deleteStoredQueries(this.database, endedId);
      await this.queue?.removeMembershipItems(endedId);
    }
    await this.queue?.loadItems(membershipIds);
    await this.queue?.flushQueue();
  }

  private async startSession({ token, user }: SignInResponse): Promise<void> {
    const queue = new OfflineQueue(this.services, this.database, user.id);
    // `user` dates from the sign-in, so `updatedAt: 0` lets a cached profile replace it.
    queryClient.setQueryData<UserResponse>(PROFILE_QUERY_KEY, user, { updatedAt: 0 });
    await Promise.all([user.id, ACCOUNT_CACHE_ID].map((id) => restoreQueries(this.database, id)));
    const membershipIds = [...new Set([...getCachedMemberships().map(({ id }) => id), user.id])];
    await queue.adoptGateRecords(user);
    await queue.loadItems(membershipIds);
    this.queue = queue;
    SessionManager.runningManager = this;
    setCrashReportUser(user.id);
    useSessionStore.setState({
      session: { token, userId: user.id },
      membershipIds,
      isRejected: false,
      accessEndedMessage: null,
    });
    this.stopPersisting = persistQueries(this.database, user.id);
    this.stopFunctions = [
      () => queue.stopSending(),
      keepAwakeWhilePanicIsQueued(queue, this.services.deviceControl),
      watchUnsentPanic(queue, this.services.background),
      connectSocket(this.services.apiUrl, token),
      watchMemberships((memberships) => void this.applyMemberships(memberships).catch(reportError)),
      useConnectionStore.subscribe((state) => state.isServerReachable && void queue.flushQueue()),
      useSessionStore.subscribe((state) => state.isRejected && void this.endSession()),
    ];
    void queue.flushQueue();
  }
}
