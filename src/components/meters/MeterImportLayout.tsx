import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenIntro } from '@/components/households/ScreenIntro';
import { FileCard } from '@/components/spreadsheets/FileCard';
import { ImportButton } from '@/components/spreadsheets/ImportButton';
import { ImportPreviewView } from '@/components/spreadsheets/ImportPreviewView';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import type { SpreadsheetImport } from '@/hooks/spreadsheets/useSpreadsheetImport';
import { MeterColumnType, type MeterImportResponse } from '@/http/generated/api.schemas';
import { groupDigits } from '@/utils/money';

interface MeterImportLayoutProps<Preview extends MeterImportResponse> {
  kind: 'meters' | 'readings';
  spreadsheetImport: SpreadsheetImport<Preview>;
  countChanges: (preview: Preview) => number;
  renderOptions?: (preview: Preview) => ReactNode;
  /** The import's own fields, shown before and after a file is picked. */
  children?: ReactNode;
}

export function MeterImportLayout<Preview extends MeterImportResponse>({
  kind,
  spreadsheetImport,
  countChanges,
  renderOptions,
  children,
}: MeterImportLayoutProps<Preview>) {
  const { t } = useTranslation();
  const { file, pickFile } = spreadsheetImport;
  const columnTypes = Object.values(MeterColumnType).map((value) => ({
    value,
    label: t(`meters.import.columnTypes.${value}`),
  }));

  function getPublishLabel(preview: Preview): string | null {
    const total = countChanges(preview);
    return total > 0 ? t(`meters.import.${kind}.publish`, { total }) : null;
  }

  function renderSummary(preview: Preview) {
    return (
      <RowGroup>
        <Row
          icon={Gauge}
          tone="info"
          title={t(`meters.import.${kind}.new`)}
          meta={t('meters.import.unchanged', { total: preview.unchangedCount })}
          value={groupDigits(preview.newCount)}
        />
      </RowGroup>
    );
  }

  return (
    <StackScreen
      title={t(`meters.import.${kind}.title`)}
      footer={
        <ImportButton spreadsheetImport={spreadsheetImport} getPublishLabel={getPublishLabel} />
      }
    >
      <ScrollContent>
        {file ? (
          <FileCard name={file.name} onChange={pickFile} />
        ) : (
          <ScreenIntro
            icon={FileSpreadsheet}
            tone="success"
            title={t(`meters.import.${kind}.heading`)}
            message={t(`meters.import.${kind}.message`)}
          />
        )}
        {children}
        {file && (
          <ImportPreviewView
            spreadsheetImport={spreadsheetImport}
            columnTypes={columnTypes}
            renderSummary={renderSummary}
            renderDetails={renderOptions}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
