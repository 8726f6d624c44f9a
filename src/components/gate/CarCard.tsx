import Check from 'lucide-react-native/icons/check';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GuestHeading } from '@/components/passes/GuestHeading';
import { Button } from '@/components/ui/actions/Button';
import { Card } from '@/components/ui/content/Card';
import { useOneTapRecorder } from '@/hooks/gate/useGateActions';
import type { CarResponse } from '@/http/generated/api.schemas';

export function CarCard({ car, onRecorded }: { car: CarResponse; onRecorded: () => void }) {
  const { t } = useTranslation();
  const recordTap = useOneTapRecorder();
  const { id: carId, plate, houseNumber } = car;

  function recordPassage(isExit: boolean): void {
    const message = t(isExit ? 'gate.exit.recorded' : 'passes.gate.outcomes.sent');
    const guestName = t('passes.reasons.resident');
    void recordTap(
      { type: 'carEntry', carId, isExit, guestName, plate, houseNumber },
      message,
    ).then((stored) => stored && onRecorded());
  }

  return (
    <Card className="gap-3.5">
      <GuestHeading
        guest={{ guestName: t('gate.car.title', { number: houseNumber }), plate }}
        meta={car.description ?? t('passes.reasons.resident')}
      />
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          label={t('gate.car.exit')}
          icon={LogOut}
          variant="secondary"
          onPress={() => recordPassage(true)}
          className="grow"
        />
        <Button
          label={t('gate.car.enter')}
          icon={Check}
          onPress={() => recordPassage(false)}
          className="grow-[2]"
        />
      </View>
    </Card>
  );
}
