import { createPage, listCalls, mockApi } from '@/testing/mockApi';
import { buildPass } from '@/testing/passes';

import { ACTIVE_PASSES } from './gateLists';
import { syncList } from './listSync';

const PASS = buildPass();
const NEW_PASS = buildPass({ id: 'pass-2', createdAt: '2027-06-01T00:00:00Z' });

function syncWith(items: (typeof PASS)[], { isDelta = true, loadedAt = Date.now() } = {}) {
  mockApi({ 'GET /passes': { ...createPage(items), syncToken: 8, isDelta } });
  return syncList(ACTIVE_PASSES, { items: [PASS], syncToken: 7, loadedAt });
}

test('requests the changes since the stored token, and stores the next', async () => {
  const { syncToken } = await syncWith([]);

  expect(listCalls('GET /passes')[0]?.params.changedSince).toBe(7);
  expect(syncToken).toBe(8);
});

test('adds a new pass at the top', async () => {
  expect((await syncWith([NEW_PASS])).items).toEqual([NEW_PASS, PASS]);
});

test.each(['used', 'revoked', 'expired'] as const)('drops a pass that is %s', async (status) => {
  expect((await syncWith([{ ...PASS, status }])).items).toEqual([]);
});

test('replaces the list when the server could not use the token', async () => {
  expect((await syncWith([NEW_PASS], { isDelta: false })).items).toEqual([NEW_PASS]);
});

test('reloads a list that is over a day old', async () => {
  await syncWith([], { isDelta: false, loadedAt: 0 });

  expect(listCalls('GET /passes')[0]?.params.changedSince).toBeUndefined();
});
