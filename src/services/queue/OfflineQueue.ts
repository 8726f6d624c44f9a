import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { ApiError, isTemporaryError } from '@/http/errors';
import type { UserResponse } from '@/http/generated/api.schemas';

import { reportError } from '../crashReports';
import { getErrorMessage } from '../i18n';
import type { Services, SqlDatabase } from '../types';
import { QUEUE_HANDLERS } from './handlers';
import { PANIC_CHANNEL } from './panicHandler';
import type { QueueHandler, QueueItem, QueueKind, QueuePayloads } from './types';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10_000;

const SELECT_ITEMS = `
  SELECT client_id AS clientId, user_id AS membershipId, kind, channel, payload,
         created_at AS createdAt, failure_message AS failureMessage
  FROM queue_items WHERE user_id IN (SELECT value FROM json_each(?))
  ORDER BY channel = '${PANIC_CHANNEL}' DESC, sequence`;

function getHandler<Kind extends QueueKind>(item: QueueItem<Kind>): QueueHandler<Kind> {
  return QUEUE_HANDLERS[item.kind];
}

/** Each membership has its own channels. */
function getChannelKey({ membershipId, channel }: QueueItem): string {
  return `${membershipId}:${channel}`;
}

/**
 * An account's writes that must reach the server. An item is stored before it is sent and removed
 * only once acknowledged. Each channel is sent in order; channels do not wait for one another.
 */
export class OfflineQueue {
  readonly store = createStore<{ items: QueueItem[] }>(() => ({ items: [] }));
  private readonly runningFlushes = new Map<string, Promise<void>>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isStopped = false;
  private membershipIds: string[] = [];

  constructor(
    private readonly services: Services,
    private readonly database: SqlDatabase,
    private selectedMembershipId: string,
  ) {}

  /** New items belong to `membershipId`. The items of the previous one are still sent. */
  selectMembership(membershipId: string): void {
    this.selectedMembershipId = membershipId;
  }

  /** Reads the stored items of the selected membership and of `membershipIds`, which it keeps. */
  async loadItems(membershipIds = this.membershipIds): Promise<void> {
    this.membershipIds = membershipIds;
    const rows = await this.database.getAllAsync<Omit<QueueItem, 'payload'> & { payload: string }>(
      SELECT_ITEMS,
      [JSON.stringify([this.selectedMembershipId, ...membershipIds])],
    );
    this.store.setState({
      items: rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) })),
    });
  }

  /**
   * Hands the unsent records of a town's gate to the guard `user`, whoever made them. Each is tried
   * again, because it may have been refused only to its previous sender. Call `loadItems` next.
   */
  async adoptGateRecords({ id, role, townId }: UserResponse): Promise<void> {
    if (role === 'guard') {
      await this.database.runAsync(
        `UPDATE queue_items SET user_id = ?, failure_message = NULL
         WHERE kind = 'gateRecord' AND user_id != ?
           AND coalesce(json_extract(payload, '$.townId'), ?) = ?`,
        [id, id, townId, townId],
      );
    }
  }

  /** Resolves once the item is stored. Pass `clientId` if a direct attempt already used one. */
  async enqueueItem<Kind extends QueueKind>(
    kind: Kind,
    payload: QueuePayloads[Kind],
    clientId: string = randomUUID(),
  ): Promise<void> {
    const membershipId = this.selectedMembershipId;
    const { supersededKind } = QUEUE_HANDLERS[kind];
    if (supersededKind) {
      await this.database.runAsync('DELETE FROM queue_items WHERE user_id = ? AND kind = ?', [
        membershipId,
        supersededKind,
      ]);
    }
    await this.database.runAsync(
      `INSERT OR IGNORE INTO queue_items (user_id, client_id, kind, channel, payload, created_at)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [
        membershipId,
        clientId,
        kind,
        QUEUE_HANDLERS[kind].getChannel(payload),
        JSON.stringify(payload),
        new Date().toISOString(),
      ],
    );
    await this.loadItems();
    void this.flushQueue();
  }

  /** Stores the `payload` of `item`, which the caller may have corrected, and sends it again. */
  async retryItem(item: QueueItem): Promise<void> {
    await this.database.runAsync('UPDATE queue_items SET payload = ? WHERE client_id = ?', [
      JSON.stringify(item.payload),
      item.clientId,
    ]);
    await this.setFailureMessage(item, null);
    await this.flushQueue();
  }

  async removeItem(item: QueueItem): Promise<void> {
    await this.database.runAsync('DELETE FROM queue_items WHERE client_id = ?', [item.clientId]);
    await this.loadItems();
    await getHandler(item).releaseItem?.(item, this.services);
  }

  /** Gate records stay, for the town's next guard. */
  async removeMembershipItems(membershipId: string): Promise<void> {
    const items = this.store
      .getState()
      .items.filter((item) => item.membershipId === membershipId && item.kind !== 'gateRecord');
    await Promise.all(items.map((item) => this.removeItem(item)));
  }

  /** Resolves once each channel is empty or has failed, also if its flush was already running. */
  async flushQueue(): Promise<void> {
    const channels = new Set(this.store.getState().items.map(getChannelKey));
    await Promise.all([...channels].map((channel) => this.flushChannel(channel)));
  }

  stopSending(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private findNextItem(channel: string): QueueItem | undefined {
    const { items } = this.store.getState();
    return this.isStopped
      ? undefined
      : items.find((item) => getChannelKey(item) === channel && item.failureMessage === null);
  }

  private async flushChannel(channel: string): Promise<void> {
    if (!this.runningFlushes.has(channel) && this.findNextItem(channel)) {
      this.runningFlushes.set(channel, this.sendChannelItems(channel));
    }
    await this.runningFlushes.get(channel);
  }

  /** Requires a sendable item in `channel`, so that its `finally` runs after the caller's `set`. */
  private async sendChannelItems(channel: string): Promise<void> {
    try {
      for (let item = this.findNextItem(channel); item; item = this.findNextItem(channel)) {
        await this.sendItem(item);
      }
    } catch (error) {
      if (!isTemporaryError(error) && !(error instanceof ApiError)) {
        reportError(error);
      }
      this.scheduleRetry();
    } finally {
      this.runningFlushes.delete(channel);
    }
  }

  /** Throws if the item should be tried again later. A 401 keeps it for the next sign-in. */
  private async sendItem(item: QueueItem): Promise<void> {
    try {
      await getHandler(item).sendItem(item, this.services);
    } catch (error) {
      if (isTemporaryError(error) || (error instanceof ApiError && error.status === 401)) {
        throw error;
      }
      await this.setFailureMessage(item, getErrorMessage(error));
      return;
    }
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
    await this.removeItem(item);
  }

  private async setFailureMessage(item: QueueItem, message: string | null): Promise<void> {
    await this.database.runAsync('UPDATE queue_items SET failure_message = ? WHERE client_id = ?', [
      message,
      item.clientId,
    ]);
    await this.loadItems();
  }

  private scheduleRetry(): void {
    if (this.isStopped) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => void this.flushQueue(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
