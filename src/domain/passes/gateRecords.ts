import type { ManualEntryReason, PassEntryResponse } from '@/http/generated/api.schemas';

/** Who a record is about, as the guard's screens show it until the server has the record. */
export interface Subject {
  guestName: string;
  plate: string | null;
  houseNumber: string | null;
}

interface Origin {
  /** Null for an entry of an earlier app version, if the phone no longer knew the guard's town. */
  townId: string | null;
  /** The guard who made the record. Any guard of the town may send it. */
  guardId: string;
  /** By the server's clock. */
  recordedAt: string;
}

type VisitorEntryDetails =
  | { type: 'passEntry'; passId: string }
  | {
      type: 'manualEntry';
      reason: ManualEntryReason;
      houseId: string | null;
      entryRequestId: string | null;
    };

export type VisitorEntry = VisitorEntryDetails & Subject & Origin;

/** An entry that the server has, or one that was still queued, of which this is a copy. */
export type EntryReference = { id: string } | { clientId: string; record: VisitorEntry };

export type GateRecordDetails = Subject &
  (
    | VisitorEntryDetails
    | { type: 'carEntry'; carId: string; isExit: boolean }
    | { type: 'unmatchedExit'; houseId: string | null }
    | { type: 'exit'; entry: EntryReference }
    | { type: 'entryHouse'; entry: EntryReference; houseId: string }
    | { type: 'note'; text: string }
  );

/** Anything that a guard records. It is stored in the offline queue. */
export type GateRecord = GateRecordDetails & Origin;

interface QueuedRecord {
  clientId: string;
  payload: GateRecord;
}

export interface Visitor extends Subject {
  /** The entry's `clientId` if it has one, which is the same before and after it is sent. */
  id: string;
  enteredAt: string;
  entry: EntryReference;
}

function getReferenceKey(entry: EntryReference): string {
  return 'id' in entry ? entry.id : entry.clientId;
}

function getSubject({ guestName, plate, houseNumber }: Subject): Subject {
  return { guestName, plate, houseNumber };
}

/** Returns who is inside, longest first: the synced `entries`, updated by the `queued` records. */
export function listVisitorsInside(
  entries: PassEntryResponse[],
  queued: QueuedRecord[],
): Visitor[] {
  const visitors = new Map<string, Visitor>();
  const keysByEntryId = new Map<string, string>();
  for (const entry of entries) {
    const id = entry.clientId ?? entry.id;
    keysByEntryId.set(entry.id, id);
    visitors.set(id, {
      ...getSubject(entry),
      id,
      enteredAt: entry.enteredAt,
      entry: { id: entry.id },
    });
  }
  for (const { clientId, payload: record } of queued) {
    if (record.type === 'exit' || record.type === 'entryHouse') {
      const key = getReferenceKey(record.entry);
      const visitor = visitors.get(keysByEntryId.get(key) ?? key);
      if (visitor && record.type === 'exit') {
        visitors.delete(visitor.id);
      } else if (visitor) {
        visitor.houseNumber = record.houseNumber;
      }
    } else if (
      (record.type === 'passEntry' || record.type === 'manualEntry') &&
      !visitors.has(clientId)
    ) {
      const entry = { clientId, record };
      visitors.set(clientId, {
        ...getSubject(record),
        id: clientId,
        enteredAt: record.recordedAt,
        entry,
      });
    }
  }
  return [...visitors.values()].sort(
    (first, second) => Date.parse(first.enteredAt) - Date.parse(second.enteredAt),
  );
}
