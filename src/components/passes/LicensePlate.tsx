import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';

export function LicensePlate({ plate }: { plate: string }) {
  return (
    <ThemeScope scheme="light" style={{ flexShrink: 1 }}>
      <View className="flex-row overflow-hidden rounded-md border border-foreground bg-white">
        <View className="w-2 bg-info" />
        <Text className="shrink px-2 py-0.5 font-bold text-[14px] uppercase tracking-[0.5px]">
          {plate}
        </Text>
      </View>
    </ThemeScope>
  );
}
