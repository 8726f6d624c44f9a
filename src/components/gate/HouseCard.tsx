import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import { useEmergencyEntry } from '@/hooks/gate/useGateActions';
import type { GateHouse } from '@/hooks/passes/useGateHouses';

/** What a guard can do for a visitor to `house` who has no pass. */
export function HouseCard({ house, onRecorded }: { house: GateHouse; onRecorded: () => void }) {
  const { t } = useTranslation();
  const recordEmergency = useEmergencyEntry();
  const params = { houseId: house.id };
  return (
    <Card className="gap-3">
      <Text variant="header">{t('gate.houses.withoutPass', { number: house.houseNumber })}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('entryRequests.form.submit')}
          variant="secondary"
          requiresNetwork
          onPress={() => router.push({ pathname: '/entry-requests/new', params })}
          className="w-full"
        />
        <Button
          label={t('gate.entry.title')}
          variant="secondary"
          onPress={() => router.push({ pathname: '/pass-entries/new', params })}
          className="grow px-3"
        />
        <Button
          label={t('gate.emergency.action')}
          icon={Ambulance}
          variant="outline"
          onPress={() => void recordEmergency(house).then((stored) => stored && onRecorded())}
          className="grow px-3"
        />
      </View>
    </Card>
  );
}
