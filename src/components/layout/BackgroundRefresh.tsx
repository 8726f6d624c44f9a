import { useActivePassSync } from '@/hooks/passes/usePasses';
import { useMidnightRefresh, useOfflineCopies } from '@/hooks/useBackgroundRefresh';

/** A component of its own, so that its clock does not render the layout again. */
export function BackgroundRefresh() {
  useActivePassSync();
  useOfflineCopies();
  useMidnightRefresh();
  return null;
}
