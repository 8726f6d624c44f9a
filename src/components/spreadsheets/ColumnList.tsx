import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/content/Icon';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import type { Option } from '@/components/ui/types';
import type { ImportColumn } from '@/hooks/spreadsheets/useSpreadsheetImport';
import { showMenu } from '@/stores/useDialogStore';
import { joinMeta } from '@/utils/text';

interface ColumnListProps {
  columns: ImportColumn[];
  columnTypes: Option<string>[];
  onChange: (index: number, columnType: string) => void;
}

export function ColumnList({ columns, columnTypes, onChange }: ColumnListProps) {
  const { t } = useTranslation();

  function getHeading({ heading, index }: ImportColumn): string {
    return heading || t('spreadsheets.unnamedColumn', { number: index + 1 });
  }

  function showColumnTypes(column: ImportColumn): void {
    showMenu(
      t('spreadsheets.chooseColumnType', { heading: getHeading(column) }),
      columnTypes.map(({ value, label }) => ({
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
          meta={joinMeta(column.isRemembered && t('spreadsheets.remembered'), column.sample)}
          metaLines={1}
          value={
            columnTypes.find(({ value }) => value === column.meaning)?.label ??
            t('spreadsheets.unrecognized')
          }
          trailing={<Icon icon={ChevronDown} size={18} color="muted" />}
          onPress={() => showColumnTypes(column)}
        />
      ))}
    </RowGroup>
  );
}
