import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A label and its value, inside a RowGroup. */
export function DetailRow({ label, value }: { label: string; value: ReactNode }) {
  return (
    <View className="min-h-12 flex-row items-center justify-between gap-4 px-4 py-3">
      <Text color="muted" className="max-w-[55%]">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text variant="label" className="min-w-0 flex-1 text-right">
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}
