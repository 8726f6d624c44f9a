import { SilentErrorBoundary } from '@/components/ui/states/SilentErrorBoundary';
import { useUser } from '@/hooks/useSession';

import { OpenIncidents } from './OpenIncidents';
import { PanicButton } from './PanicButton';
import { PolledIncidentBanner } from './PolledIncidentBanner';

/** A guard's incidents or a household's Panic, as siblings for a parent with a gap. */
export function EmergencyControls() {
  const { role, houseId } = useUser();
  if (role === 'guard') {
    return <OpenIncidents />;
  }
  return (
    !!houseId && (
      <>
        <SilentErrorBoundary>
          <PolledIncidentBanner />
        </SilentErrorBoundary>
        <PanicButton />
      </>
    )
  );
}
