import { useIsManager } from '@/hooks/useSession';

import { ResidentBookingsScreen } from './ResidentBookingsScreen';
import { ScheduleScreen } from './ScheduleScreen';

export function BookingsScreen() {
  return useIsManager() ? <ScheduleScreen /> : <ResidentBookingsScreen />;
}
