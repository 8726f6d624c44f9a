import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { ThemeScope } from '@/components/ui/screens/ThemeScope';

export function LicensePlate({ plate }: { plate: string }) {
  return (
    <ThemeScope scheme="light" style={{ flexShrink: 1 }}>
      <View className="flex-row overflow-hidden rounded-md border border-foreground bg-white">
        <View className="w-2 bg-info" />
        <Text variant="overline" className="shrink px-2 py-0.5 text-[14px] leading-[21px]">
          {plate}
        </Text>
      </View>
    </ThemeScope>
  );
}
