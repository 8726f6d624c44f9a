import { GuardWatcher } from '@/components/alarms/GuardWatcher';
import { useUser } from '@/hooks/useSession';

/** A sibling of the root navigator, so no screen's crash and no update screen unmounts it. */
export function EmergencyWatcher() {
  return useUser().role === 'guard' && <GuardWatcher />;
}
