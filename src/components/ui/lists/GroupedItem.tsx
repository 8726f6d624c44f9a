import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/content/Divider';
import { mergeClasses } from '@/utils/classNames';

interface GroupedItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Styles one item of a virtualized list as a row of a RowGroup. */
export function GroupedItem({ isFirst, isLast, children }: GroupedItemProps) {
  return (
    <View
      className={mergeClasses(
        'overflow-hidden border-x border-border bg-surface',
        isFirst && 'rounded-t-2xl border-t',
        isLast && 'mb-3 rounded-b-2xl border-b',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
