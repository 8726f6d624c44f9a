import Ambulance from 'lucide-react-native/icons/ambulance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GateHouseSearch } from '@/components/passes/GateHouseSearch';
import { Button } from '@/components/ui/actions/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import type { EntryReference } from '@/domain/passes/gateRecords';
import { useEmergencyEntry, useOneTapRecorder } from '@/hooks/gate/useGateActions';
import type { GateHouse } from '@/hooks/passes/useGateHouses';

import { GateTile } from './GateTile';

/** Logs the entry on the first tap. The house can be named afterwards, once the barrier is up. */
export function EmergencyTile() {
  const { t } = useTranslation();
  const recordEmergency = useEmergencyEntry();
  const recordTap = useOneTapRecorder();
  const [entry, setEntry] = useState<EntryReference>();

  function nameHouse({ id: houseId, houseNumber }: GateHouse): void {
    if (entry) {
      const subject = { guestName: t('passes.reasons.emergency'), plate: null, houseNumber };
      void recordTap(
        { ...subject, type: 'entryHouse', entry, houseId },
        t('gate.emergency.houseNamed'),
      );
    }
    setEntry(undefined);
  }

  return (
    <>
      <GateTile
        icon={Ambulance}
        tone="danger"
        label={t('gate.emergency.action')}
        onPress={() => void recordEmergency().then((stored) => stored && setEntry(stored))}
      />
      {entry && (
        <Sheet title={t('gate.emergency.chooseHouse')} onClose={() => setEntry(undefined)}>
          <Button
            label={t('gate.emergency.skip')}
            variant="secondary"
            onPress={() => setEntry(undefined)}
          />
          <GateHouseSearch onSelect={nameHouse} />
        </Sheet>
      )}
    </>
  );
}
