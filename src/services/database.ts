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
  // Converts each queued entry to a gate record. The cache is dropped, because its responses changed shape.
  `UPDATE queue_items
     SET kind = 'gateRecord', payload = json_set(
       json_remove(payload, '$.enteredAt'),
       '$.type', 'passEntry',
       '$.recordedAt', json_extract(payload, '$.enteredAt'),
       '$.guardId', user_id,
       '$.townId', (
         SELECT json_extract(data, '$.townId') FROM cached_queries
         WHERE cached_queries.user_id = queue_items.user_id AND query_key = '["profile"]'
       )
     )
     WHERE kind = 'passEntry';
   DROP TABLE cached_queries;
   CREATE TABLE cache_entries (
     user_id TEXT NOT NULL,
     key TEXT NOT NULL,
     value TEXT NOT NULL,
     PRIMARY KEY (user_id, key)
   );`,
];

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (let version = row?.user_version ?? 0; version < MIGRATIONS.length; version += 1) {
    await database.execAsync(
      `BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`,
    );
  }
}
