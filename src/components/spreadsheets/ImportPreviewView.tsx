import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryView } from '@/components/ui/states/QueryView';
import type { Option } from '@/components/ui/types';
import type { ImportPreview, SpreadsheetImport } from '@/hooks/spreadsheets/useSpreadsheetImport';
import { isTemporaryError } from '@/http/errors';
import { getErrorMessage } from '@/services/i18n';

import { ColumnList } from './ColumnList';
import { IgnoredColumnsNotice } from './IgnoredColumnsNotice';
import { ProblemList } from './ProblemList';
import { SheetChoice } from './SheetChoice';

interface ImportPreviewViewProps<Preview extends ImportPreview> {
  spreadsheetImport: SpreadsheetImport<Preview>;
  columnTypes: Option<string>[];
  /** The feature's own figures, shown above the problems. */
  renderSummary: (preview: Preview) => ReactNode;
  /** Shown below the problems. */
  renderDetails?: (preview: Preview) => ReactNode;
}

/** The preview of a picked file in each of its states. Place it in a ScrollContent. */
export function ImportPreviewView<Preview extends ImportPreview>({
  spreadsheetImport: { previewQuery, pickFile, selectSheet, setColumnType },
  columnTypes,
  renderSummary,
  renderDetails,
}: ImportPreviewViewProps<Preview>) {
  const { t } = useTranslation();
  if (previewQuery.error && !isTemporaryError(previewQuery.error)) {
    return (
      <EmptyState
        icon={FileX}
        tone="danger"
        title={t('spreadsheets.unreadable')}
        message={getErrorMessage(previewQuery.error)}
        action={{ label: t('spreadsheets.chooseAnotherFile'), onPress: pickFile }}
      />
    );
  }
  return (
    <QueryView query={previewQuery}>
      {(preview) => (
        <>
          <SheetChoice preview={preview} onChange={selectSheet} />
          <IgnoredColumnsNotice columns={preview.ignoredColumns} />
          {renderSummary(preview)}
          <ProblemList preview={preview} severity="error" />
          <ProblemList preview={preview} severity="notice" />
          {renderDetails?.(preview)}
          <ColumnList
            columns={preview.columns}
            columnTypes={columnTypes}
            onChange={setColumnType}
          />
        </>
      )}
    </QueryView>
  );
}
