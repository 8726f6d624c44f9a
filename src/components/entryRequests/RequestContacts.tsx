import { useEntryRequest } from '@/hooks/entryRequests/useEntryRequests';

import { HouseholdContacts } from './HouseholdContacts';

export function RequestContacts({ requestId }: { requestId: string }) {
  const contacts = useEntryRequest(requestId).data?.contacts;
  return contacts?.length ? <HouseholdContacts contacts={contacts} /> : null;
}
