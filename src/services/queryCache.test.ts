import { waitFor } from '@testing-library/react-native';

import { PERSISTED, queryClient } from '@/http/queryClient';
import { createFakeServices } from '@/testing/fakeServices';
import { registerCleanup, runCleanupFunctions } from '@/testing/resetApp';

import { migrateDatabase } from './database';
import { persistQueries, restoreQueries } from './queryCache';
import type { SqlDatabase } from './types';

const PASSES_KEY = ['passes', 'list'] as const;
const BILLS_KEY = ['bills', 'list'] as const;

/** Returns a database in which the guard has cached one pass. */
async function openDatabaseWithPasses(): Promise<SqlDatabase> {
  const database = await createFakeServices().openDatabase();
  await migrateDatabase(database);
  registerCleanup(persistQueries(database, 'guard'));
  await queryClient.fetchQuery({ queryKey: PASSES_KEY, queryFn: () => ['p1'], meta: PERSISTED });
  await waitFor(async () =>
    expect(await database.getAllAsync('SELECT key FROM cache_entries', [])).toHaveLength(1),
  );
  return database;
}

function closeApp(): void {
  runCleanupFunctions();
  queryClient.clear();
}

test('a change to one query does not rewrite another', async () => {
  const database = await openDatabaseWithPasses();
  const runAsync = jest.spyOn(database, 'runAsync');

  await queryClient.fetchQuery({ queryKey: BILLS_KEY, queryFn: () => ['gas'], meta: PERSISTED });

  await waitFor(() => expect(runAsync).toHaveBeenCalledTimes(1));
  expect(JSON.stringify(runAsync.mock.calls)).not.toContain('p1');
});

test.each([
  ['guard', ['p1']],
  ['owner', undefined],
])("restoring for the %s yields %p of the guard's cache", async (userId, expectedPasses) => {
  const database = await openDatabaseWithPasses();
  closeApp();

  await restoreQueries(database, userId);

  expect(queryClient.getQueryData(PASSES_KEY)).toEqual(expectedPasses);
});

test('an entry of another cache version is discarded', async () => {
  const database = await openDatabaseWithPasses();
  closeApp();
  await database.execAsync(`UPDATE cache_entries SET value = json_set(value, '$.buster', '0')`);

  await restoreQueries(database, 'guard');

  expect(queryClient.getQueryData(PASSES_KEY)).toBeUndefined();
});

test('a query removed from memory is deleted from the database', async () => {
  const database = await openDatabaseWithPasses();

  queryClient.removeQueries({ queryKey: PASSES_KEY });

  expect(await database.getAllAsync('SELECT key FROM cache_entries', [])).toEqual([]);
});
