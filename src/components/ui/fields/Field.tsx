import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';

interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  counter?: string;
  children: ReactNode;
}

/** The label above a control, and the error or hint below it. */
export function Field({ label, error, hint, counter, children }: FieldProps) {
  const note = error ?? hint;
  return (
    <View className="gap-1.5 pb-1">
      <Text className="font-medium text-[14px] leading-[20px]">{label}</Text>
      {children}
      {!!(note ?? counter) && (
        <View className="flex-row gap-3">
          <Text
            variant="meta"
            aria-live="polite"
            color={error ? 'danger' : 'muted'}
            className="flex-1"
          >
            {note}
          </Text>
          {!!counter && (
            <Text variant="meta" color="muted">
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
