import type { GateRecord } from '@/domain/passes/gateRecords';
import type { RequestStatus } from '@/http/generated/api.schemas';

import type { LocalAttachment } from '../attachments';
import type { Services } from '../types';

/** Stored as JSON on the phone: changing a shape needs a migration in services/database.ts. */
export interface QueuePayloads {
  message: {
    requestId: string;
    text: string;
    attachments: LocalAttachment[];
    isInternal?: boolean;
    status?: RequestStatus;
  };
  panic: { pressedAt: string };
  falseAlarm: { panicClientId: string; panic: QueuePayloads['panic'] };
  gateRecord: GateRecord;
}

export type QueueKind = keyof QueuePayloads;

export interface QueueItem<Kind extends QueueKind = QueueKind> {
  clientId: string;
  /** The membership that the item is sent as: its maker, or the guard who adopted it. */
  membershipId: string;
  kind: Kind;
  channel: string;
  payload: QueuePayloads[Kind];
  createdAt: string;
  /** Why the server refused the item. It is then kept, but not sent again until the user retries. */
  failureMessage: string | null;
}

export interface QueueHandler<Kind extends QueueKind> {
  getChannel(payload: QueuePayloads[Kind]): string;
  /** A new item removes the queued items of this kind. */
  supersededKind?: QueueKind;
  /** Sends as `item.membershipId`. Resolves once the server has the item and the cache shows it. */
  sendItem(item: QueueItem<Kind>, services: Services): Promise<void>;
  releaseItem?(item: QueueItem<Kind>, services: Services): Promise<void>;
}
