import type { Services } from '@/services/types';

interface Version1Content {
  userId: string;
  /** The data of each query, by the JSON of its key. */
  cachedQueries?: Record<string, unknown>;
  kind: string;
  channel: string;
  payload: object;
}

/** Creates the database as release 0.2.0 left it, with the queue item `c1`. Never edit the SQL. */
export async function createVersion1Database(
  services: Services,
  { userId, cachedQueries = {}, kind, channel, payload }: Version1Content,
): Promise<void> {
  const database = await services.openDatabase();
  await database.execAsync(`
    CREATE TABLE cached_queries (user_id TEXT NOT NULL, query_key TEXT NOT NULL, data TEXT NOT NULL,
      updated_at INTEGER NOT NULL, PRIMARY KEY (user_id, query_key));
    CREATE TABLE queue_items (sequence INTEGER PRIMARY KEY AUTOINCREMENT, user_id TEXT NOT NULL,
      client_id TEXT NOT NULL UNIQUE, kind TEXT NOT NULL, channel TEXT NOT NULL,
      payload TEXT NOT NULL, created_at TEXT NOT NULL, failure_message TEXT);
    PRAGMA user_version = 1;`);
  await database.runAsync(
    `INSERT INTO queue_items VALUES (1, ?, 'c1', ?, ?, ?, '2027-01-10T09:00:00Z', NULL)`,
    [userId, kind, channel, JSON.stringify(payload)],
  );
  for (const [queryKey, data] of Object.entries(cachedQueries)) {
    await database.runAsync('INSERT INTO cached_queries VALUES (?, ?, ?, 1700000000000)', [
      userId,
      queryKey,
      JSON.stringify(data),
    ]);
  }
}
