import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import { RowGroup } from '@/components/ui/lists/RowGroup';

const COLLAPSED_ROW_COUNT = 5;

interface CollapsedRowsProps {
  label: string;
  /** The number of rows before the server truncated the list. */
  totalCount: number;
  children: ReactElement[];
}

/** A RowGroup that shows its first few rows until the user asks for the rest. */
export function CollapsedRows({ label, totalCount, children: rows }: CollapsedRowsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = rows.length - visibleRows.length;
  return (
    <RowGroup label={label}>
      {visibleRows}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={t('spreadsheets.showMore', { rowCount: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && totalCount > rows.length && (
        <Text variant="meta" color="muted" className="p-4 text-center">
          {t('spreadsheets.truncated', { rowCount: rows.length, totalCount })}
        </Text>
      )}
    </RowGroup>
  );
}
