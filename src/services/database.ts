import type { SqlDatabase } from './types';

/** Entry N upgrades `user_version` N to N + 1. Append to the list; never edit a released entry. */
const MIGRATIONS = [
  `CREATE TABLE cached_queries (
     user_id TEXT NOT NULL,
     query_key TEXT NOT NULL,
     data TEXT NOT NULL,
     updated_at INTEGER NOT NULL,
     PRIMARY KEY (user_id, query_key)
   );
   CREATE TABLE queue_items (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     user_id TEXT NOT NULL,
     client_id TEXT NOT NULL UNIQUE,
     kind TEXT NOT NULL,
     channel TEXT NOT NULL,
     payload TEXT NOT NULL,
     created_at TEXT NOT NULL,
     failure_message TEXT
   );`,
  // Converts each cached query to an entry of TanStack's persister, and the pass list to its synced form.
  // Cached requests are dropped, because they have no deadline.
  `UPDATE cached_queries
     SET data = json_object('items', json(data), 'syncToken', NULL, 'loadedAt', 0)
     WHERE query_key = '["passes","active"]' AND json_valid(data);
   UPDATE cached_queries
     SET query_key = replace(query_key, '["passes","entries",', '["passEntries","list",');
   CREATE TABLE cache_entries (
     user_id TEXT NOT NULL,
     key TEXT NOT NULL,
     value TEXT NOT NULL,
     PRIMARY KEY (user_id, key)
   );
   INSERT INTO cache_entries
     SELECT user_id, 'tanstack-query-' || query_key, json_object(
       'buster', '1',
       'queryHash', query_key,
       'queryKey', json(query_key),
       'state', json_object('data', json(data), 'dataUpdatedAt', updated_at)
     )
     FROM cached_queries
     WHERE json_valid(data) AND query_key NOT LIKE '["requests"%';
   DROP TABLE cached_queries;`,
  // Converts each queued entry to a gate record, and gives the cached walk-ins their `reason`.
  `UPDATE queue_items
     SET kind = 'gateRecord', payload = json_set(
       json_remove(payload, '$.enteredAt'),
       '$.type', 'passEntry',
       '$.recordedAt', json_extract(payload, '$.enteredAt'),
       '$.guardId', user_id,
       '$.townId', (
         SELECT json_extract(value, '$.state.data.townId') FROM cache_entries
         WHERE cache_entries.user_id = queue_items.user_id AND key = 'tanstack-query-["profile"]'
       )
     )
     WHERE kind = 'passEntry';
   UPDATE cache_entries
     SET value = replace(value, '"passType":null', '"passType":null,"reason":"app_approval"');`,
];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = row?.user_version ?? 0; version < MIGRATIONS.length; version += 1) {
    await database.execAsync(
      `BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`,
    );
  }
}
