import { usePathname } from 'expo-router';
import { useState } from 'react';

import { usePendingEntryRequests } from '@/hooks/entryRequests/useEntryRequests';

import { EntryRequestPrompt } from './EntryRequestPrompt';

/** Shows the household its longest-waiting visitor, above whichever screen is open. */
export function EntryRequestOverlay() {
  const pathname = usePathname();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const request = usePendingEntryRequests()
    .filter(({ id }) => !dismissedIds.includes(id) && pathname !== `/entry-requests/${id}`)
    .pop();

  return request ? (
    <EntryRequestPrompt
      key={request.id}
      request={request}
      onDismiss={() => setDismissedIds([...dismissedIds, request.id])}
    />
  ) : null;
}
