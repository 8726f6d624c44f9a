import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { Divider } from '@/components/ui/content/Divider';
import { SectionLabel } from '@/components/ui/content/SectionLabel';

/** Rows in one card with dividers between them. It renders nothing without rows. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter((child) => isValidElement(child));
  if (rows.length === 0) {
    return null;
  }
  return (
    <View className="gap-3">
      {!!label && <SectionLabel label={label} />}
      <Card className="p-0">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
