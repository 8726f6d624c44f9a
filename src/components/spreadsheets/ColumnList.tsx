import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/content/Icon';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import type { Option } from '@/components/ui/types';
import type { ImportColumn } from '@/hooks/spreadsheets/useSpreadsheetImport';
import { showMenu } from '@/stores/useDialogStore';

interface ColumnListProps {
  columns: ImportColumn[];
  meanings: Option<string>[];
  onChange: (index: number, meaning: string) => void;
}

export function ColumnList({ columns, meanings, onChange }: ColumnListProps) {
  const { t } = useTranslation();

  function getHeading({ heading, index }: ImportColumn): string {
    return heading || t('spreadsheets.unnamedColumn', { number: index + 1 });
  }

  function showMeanings(column: ImportColumn): void {
    showMenu(
      t('spreadsheets.chooseMeaning', { heading: getHeading(column) }),
      meanings.map(({ value, label }) => ({
        label,
        isSelected: value === column.meaning,
        onPress: () => onChange(column.index, value),
      })),
    );
  }

  return (
    <RowGroup label={t('spreadsheets.columns')}>
      {columns.map((column) => (
        <Row
          key={column.index}
          title={getHeading(column)}
          titleColor={column.meaning ? 'foreground' : 'warning'}
          meta={column.sample}
          metaLines={1}
          value={
            meanings.find(({ value }) => value === column.meaning)?.label ??
            t('spreadsheets.unrecognized')
          }
          trailing={<Icon icon={ChevronDown} size={18} color="muted" />}
          onPress={() => showMeanings(column)}
        />
      ))}
    </RowGroup>
  );
}
