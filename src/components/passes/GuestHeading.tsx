import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { usePassText } from '@/hooks/passes/usePassText';

import { LicensePlate } from './LicensePlate';

interface GuestHeadingProps {
  guest: { guestName: string; plate: string | null };
  meta: string;
}

/** The guest's name and plate. The plate wraps to its own line when they do not fit. */
export function GuestHeading({ guest, meta }: GuestHeadingProps) {
  const { getGuestName } = usePassText();
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="heading" numberOfLines={3} className="max-w-full">
          {getGuestName(guest)}
        </Text>
        {!!guest.plate && <LicensePlate plate={guest.plate} />}
      </View>
      <Text variant="meta" color="muted">
        {meta}
      </Text>
    </View>
  );
}
