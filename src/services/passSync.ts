import { listPasses } from '@/http/generated/api';
import type { PassPage, PassResponse } from '@/http/generated/api.schemas';
import { fetchAllItems } from '@/http/pagination';

// A whole reload drops any pass that the server lost in a restore from a backup.
const RELOAD_INTERVAL_MS = 24 * 3_600_000;

export interface SyncedPasses {
  /** Newest first. */
  items: PassResponse[];
  syncToken?: number | null;
  /** When the whole list was last loaded, in milliseconds. */
  loadedAt: number;
}

/** Adds or replaces `changes` in `passes`, and drops those that the server reports as ended. */
export function mergePasses(passes: PassResponse[], changes: PassResponse[]): PassResponse[] {
  const passesById = new Map([...passes, ...changes].map((pass) => [pass.id, pass]));
  return [...passesById.values()]
    .filter(({ status }) => status === 'active')
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

/** Returns the active passes, requesting only those that changed since `cached`. */
export async function syncPasses(cached: SyncedPasses | undefined): Promise<SyncedPasses> {
  const isRecent = cached && Math.abs(Date.now() - cached.loadedAt) < RELOAD_INTERVAL_MS;
  const changedSince = (isRecent ? cached.syncToken : undefined) ?? undefined;
  let firstPage: PassPage | undefined;
  const items = await fetchAllItems(async (params) => {
    const page = await listPasses({ ...params, state: 'active', changedSince });
    firstPage ??= page;
    return page;
  });
  const syncToken = firstPage?.syncToken;
  return cached && firstPage?.isDelta
    ? { ...cached, items: mergePasses(cached.items, items), syncToken }
    : { items, syncToken, loadedAt: Date.now() };
}
