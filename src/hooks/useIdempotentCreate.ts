import { randomUUID } from 'expo-crypto';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';

import { isReplayedResponse } from '@/http/client';
import { isTemporaryError, UnsavedChangesError } from '@/http/errors';
import { i18n } from '@/services/i18n';
import { requestChoice } from '@/stores/useDialogStore';

interface CreateRequest<Result> {
  /** The subject of the create, such as a slot or a list of bills. Each has its own `clientId`. */
  target?: unknown;
  /** The editable values, which are compared between attempts. */
  values?: unknown;
  /** Must resolve with the generated client's own result, which identifies a replay. */
  send: (clientId: string) => Promise<Result>;
  /** False for a record that was cancelled or used up since an earlier attempt saved it. */
  isActive?: (record: Result) => boolean;
}

interface AttemptHistory {
  clientId: string;
  /** The `values`, as JSON, of each failed attempt that the server may have saved. */
  unconfirmedVersions: string[];
}

/** Returns true to keep the saved record. Throws UnsavedChangesError if the user chooses nothing. */
async function confirmKeepingSavedRecord(): Promise<boolean> {
  const isKept = await requestChoice(i18n.t('common.alreadySaved.title'), [
    { label: i18n.t('common.alreadySaved.keep'), icon: Check, value: true },
    {
      label: i18n.t('common.alreadySaved.sendAsNew'),
      icon: Plus,
      requiresNetwork: true,
      value: false,
    },
  ]);
  if (isKept === undefined) {
    throw new UnsavedChangesError();
  }
  return isKept;
}

/**
 * Returns a function that sends a create, and repeats its `clientId` until one succeeds. If the
 * server replays an attempt that had other `values`, the user chooses between the two versions.
 */
export function useIdempotentCreate() {
  const historiesRef = useRef(new Map<string, AttemptHistory>());

  return async function sendCreate<Result>(request: CreateRequest<Result>): Promise<Result> {
    const { target = null, values = null, send, isActive } = request;
    const histories = historiesRef.current;
    const targetKey = JSON.stringify(target);
    const version = JSON.stringify(values);
    const history = histories.get(targetKey) ?? { clientId: randomUUID(), unconfirmedVersions: [] };
    histories.set(targetKey, history);

    const record = await send(history.clientId).catch((error: unknown) => {
      if (isTemporaryError(error)) {
        history.unconfirmedVersions.push(version);
      }
      throw error;
    });

    let isAccepted = true;
    if (isReplayedResponse(record)) {
      if (isActive?.(record) === false) {
        isAccepted = false;
      } else if (history.unconfirmedVersions.some((sentVersion) => sentVersion !== version)) {
        isAccepted = await confirmKeepingSavedRecord();
      }
    }
    histories.clear();
    return isAccepted ? record : sendCreate(request);
  };
}
