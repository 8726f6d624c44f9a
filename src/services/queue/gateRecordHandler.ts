import type { AxiosRequestConfig } from 'axios';

import type { EntryReference, GateRecord } from '@/domain/passes/gateRecords';
import { getMembershipOptions } from '@/http/client';
import {
  assignEntryHouse,
  createCarEntry,
  createHandoverNote,
  createManualEntry,
  createPassEntry,
  createUnmatchedExit,
  getPass,
  recordExit,
} from '@/http/generated/api';
import type { PassEntryResponse } from '@/http/generated/api.schemas';
import { invalidateResources } from '@/http/queryClient';
import { getServerTime } from '@/stores/useServerClockStore';
import { isSelectedMembership } from '@/stores/useSessionStore';

import { isEndedPass, storeEndedPass, VISITORS_INSIDE } from '../gateLists';
import { cacheListItem } from '../listSync';
import type { QueueHandler } from './types';

// A record that is sent later than this keeps its own time, and is marked as offline.
const ONLINE_DELAY_MS = 5000;

type EntryRecord = Exclude<GateRecord, { type: 'note' }>;

function getSharedFields({ type, guardId, recordedAt }: GateRecord) {
  // An entry on a pass or a car was decided by the phone, so the server must not refuse it.
  const wasCheckedOnPhone = type === 'passEntry' || type === 'carEntry';
  const isLate = Math.abs(getServerTime() - Date.parse(recordedAt)) > ONLINE_DELAY_MS;
  return { guardId, isOffline: wasCheckedOnPhone || isLate };
}

/** A queued entry precedes the records that refer to it, so sending it again only returns it. */
async function getEntryId(entry: EntryReference, options: AxiosRequestConfig): Promise<string> {
  return 'id' in entry ? entry.id : (await sendEntry(entry.clientId, entry.record, options)).id;
}

async function sendEntry(
  clientId: string,
  record: EntryRecord,
  options: AxiosRequestConfig,
): Promise<PassEntryResponse> {
  const { guestName, plate, recordedAt } = record;
  const fields = getSharedFields(record);
  const entryFields = { ...fields, clientId, enteredAt: recordedAt };
  switch (record.type) {
    case 'passEntry':
      return createPassEntry(record.passId, entryFields, options);
    case 'carEntry':
      return createCarEntry(record.carId, { ...entryFields, isExit: record.isExit }, options);
    case 'manualEntry': {
      const { reason, houseId, entryRequestId } = record;
      return createManualEntry(
        { ...entryFields, reason, houseId, entryRequestId, guestName, plate },
        options,
      );
    }
    case 'unmatchedExit': {
      const { houseId } = record;
      return createUnmatchedExit(
        { ...fields, clientId, exitedAt: recordedAt, houseId, guestName, plate },
        options,
      );
    }
    case 'exit':
      return recordExit(
        await getEntryId(record.entry, options),
        { ...fields, exitedAt: recordedAt },
        options,
      );
    case 'entryHouse':
      return assignEntryHouse(
        await getEntryId(record.entry, options),
        { houseId: record.houseId },
        options,
      );
  }
}

/** The phone must keep refusing the pass, also if another guard admitted it before signing out. */
async function storeUsedPass({ passId, passType }: PassEntryResponse): Promise<void> {
  if (passId && passType === 'one_time' && !isEndedPass(passId)) {
    storeEndedPass(await getPass(passId));
  }
}

export const gateRecordHandler: QueueHandler<'gateRecord'> = {
  getChannel: () => 'gate',

  async sendItem({ clientId, membershipId, payload: record }) {
    const options = getMembershipOptions(membershipId);
    if (record.type === 'note') {
      const { text, recordedAt: writtenAt } = record;
      await createHandoverNote({ ...getSharedFields(record), clientId, text, writtenAt }, options);
      return invalidateResources(['handoverNotes']);
    }
    const entry = await sendEntry(clientId, record, options);
    if (isSelectedMembership(membershipId)) {
      cacheListItem(VISITORS_INSIDE, entry);
      if (record.type === 'passEntry') {
        await storeUsedPass(entry);
      }
      // Not awaited, so that a long queue does not wait for a refetch after each record.
      void invalidateResources(['passEntries']);
    }
  },
};
