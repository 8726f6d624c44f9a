import { useGateCopies } from '@/hooks/gate/useGateLists';
import { useAutomaticReading } from '@/hooks/notifications/useAutomaticReading';
import { useActivePassSync } from '@/hooks/passes/usePasses';
import { useMidnightRefresh, useOfflineCopies } from '@/hooks/useBackgroundRefresh';

/** A component of its own, so that its clock and the route do not render the layout again. */
export function BackgroundRefresh() {
  useActivePassSync();
  useGateCopies();
  useOfflineCopies();
  useMidnightRefresh();
  useAutomaticReading();
  return null;
}
