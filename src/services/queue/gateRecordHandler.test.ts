import { waitFor } from '@testing-library/react-native';

import type { GateRecord, VisitorEntry } from '@/domain/passes/gateRecords';
import type { UserResponse } from '@/http/generated/api.schemas';
import { useSessionStore } from '@/stores/useSessionStore';
import { createFakeServices } from '@/testing/fakeServices';
import {
  createErrorReply,
  createPage,
  listCalls,
  mockApi,
  NETWORK_FAILURE,
} from '@/testing/mockApi';
import { buildPass } from '@/testing/passes';
import { createMembership, createUser, launchApp } from '@/testing/session';
import { createVersion1Database } from '@/testing/version1Database';

import { isEndedPass } from '../gateLists';

const ENTRY_ROUTE = 'POST /passes/pass-1/entries';
const ENTRY: VisitorEntry = {
  type: 'passEntry',
  passId: 'pass-1',
  guestName: 'Taras',
  plate: null,
  houseNumber: '12',
  townId: 'town',
  guardId: 'guard',
  recordedAt: '2027-01-10T09:00:00Z',
};
const NEXT_GUARD = createUser('guard', { id: 'next-guard' });

/** A guard queues `records` offline and signs out. Then `user` signs in online. */
async function changeShift(records: GateRecord[], user: UserResponse) {
  mockApi({ [ENTRY_ROUTE]: NETWORK_FAILURE });
  const manager = await launchApp(createFakeServices(), 'guard');
  for (const [index, record] of records.entries()) {
    await manager.queue?.enqueueItem('gateRecord', record, `record-${index}`);
  }
  await manager.queue?.flushQueue();
  await manager.endSession();
  mockApi({
    [ENTRY_ROUTE]: { id: 'entry-1', passId: 'pass-1', passType: 'one_time' },
    'GET /passes/pass-1': buildPass({ status: 'used' }),
    'POST /pass-entries/entry-1/exit': {},
  });
  await manager.signIn({ token: 'next-token', user });
  await manager.queue?.flushQueue();
}

function listResentEntries() {
  return listCalls(ENTRY_ROUTE).filter(({ token }) => token === 'next-token');
}

test('the next guard sends an entry under the name of its maker', async () => {
  await changeShift([ENTRY], NEXT_GUARD);

  expect(listResentEntries()).toMatchObject([{ body: { clientId: 'record-0', guardId: 'guard' } }]);
});

test('the next guard sends an entry that was refused because its maker was removed', async () => {
  const house = createMembership('owner');
  mockApi({ 'GET /me/memberships': createPage([createMembership('guard'), house]) });
  const manager = await launchApp(createFakeServices(), 'guard');
  await waitFor(() => expect(useSessionStore.getState().membershipIds).toHaveLength(2));
  mockApi({
    'GET /me/memberships': createPage([house]),
    [ENTRY_ROUTE]: createErrorReply(403, 'membership_ended', 'No access.'),
  });
  await manager.queue?.enqueueItem('gateRecord', ENTRY, 'record-0');
  await waitFor(() => expect(useSessionStore.getState().session?.userId).toBe('owner'));
  await waitFor(() => expect(manager.queue?.store.getState().items).toEqual([]));
  await manager.endSession();
  mockApi({
    'GET /me/memberships': createPage([createMembership('guard', NEXT_GUARD)]),
    [ENTRY_ROUTE]: {},
  });

  await manager.signIn({ token: 'next-token', user: NEXT_GUARD });
  await manager.queue?.flushQueue();

  expect(listResentEntries()).toMatchObject([{ body: { clientId: 'record-0', guardId: 'guard' } }]);
});

test('the phone refuses the pass after the next guard has sent its entry', async () => {
  await changeShift([ENTRY], NEXT_GUARD);

  expect(isEndedPass('pass-1')).toBe(true);
});

test.each([{ ...NEXT_GUARD, townId: 'other-town' }, createUser('owner')])(
  'the $role of $townId does not send it',
  async (user) => {
    await changeShift([ENTRY], user);

    expect(listResentEntries()).toEqual([]);
  },
);

test('an exit is sent to the entry that was queued before it', async () => {
  const entry = { clientId: 'record-0', record: ENTRY };
  const recordedAt = '2027-01-10T10:00:00Z';
  await changeShift([ENTRY, { ...ENTRY, type: 'exit', entry, recordedAt }], NEXT_GUARD);

  expect(listCalls('POST /pass-entries/entry-1/exit')).toMatchObject([
    { body: { exitedAt: recordedAt, isOffline: true } },
  ]);
});

/** The guard of `townId` left an unsent entry in version 1. Then a guard of `town` signs in. */
async function launchAfterUpdate(townId: string | null) {
  const services = createFakeServices();
  await createVersion1Database(services, {
    userId: 'former-guard',
    cachedQueries: townId ? { '["profile"]': { townId } } : {},
    kind: 'passEntry',
    channel: 'gate',
    payload: { passId: 'pass-1', enteredAt: '2027-01-10T09:00:00Z', guestName: 'Olha' },
  });
  mockApi({ [ENTRY_ROUTE]: {} });
  const manager = await launchApp(services, 'guard');
  await manager.queue?.flushQueue();
}

test.each(['town', null])('the next guard sends an entry of version 1 from %p', async (townId) => {
  await launchAfterUpdate(townId);

  expect(listCalls(ENTRY_ROUTE)).toMatchObject([
    { body: { clientId: 'c1', guardId: 'former-guard', enteredAt: '2027-01-10T09:00:00Z' } },
  ]);
});

test('an entry of version 1 is not sent by a guard of another town', async () => {
  await launchAfterUpdate('other-town');

  expect(listCalls(ENTRY_ROUTE)).toEqual([]);
});
