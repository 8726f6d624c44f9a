import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchComparison } from '@/components/billing/BatchComparison';
import { BatchSummary } from '@/components/billing/BatchSummary';
import { BillDateFields } from '@/components/bills/BillDateFields';
import { FileCard } from '@/components/spreadsheets/FileCard';
import { ImportButton } from '@/components/spreadsheets/ImportButton';
import { ImportPreviewView } from '@/components/spreadsheets/ImportPreviewView';
import { OverwriteSwitch } from '@/components/spreadsheets/OverwriteSwitch';
import { Button } from '@/components/ui/actions/Button';
import { Card } from '@/components/ui/content/Card';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useBillImport } from '@/hooks/billImports/useBillImport';
import { useCalendar } from '@/hooks/useCalendar';
import { BillColumnType, type BillImportResponse } from '@/http/generated/api.schemas';

export function BillImportScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { spreadsheetImport, dates, setDates } = useBillImport();
  const [isChangingSource, setIsChangingSource] = useState(false);
  const { file, pickFile } = spreadsheetImport;
  const columnTypes = Object.values(BillColumnType).map((value) => ({
    value,
    label: t(`billing.import.columnTypes.${value}`),
  }));

  function getPublishLabel(preview: BillImportResponse): string | null {
    const count = preview.newBillCount + preview.correctionCount + preview.creditCount;
    return count > 0 ? t('billing.import.publish', { count }) : null;
  }

  function replaceFile(): void {
    setIsChangingSource(false);
    pickFile();
  }

  return (
    <StackScreen
      title={t('billing.import.title')}
      footer={
        <ImportButton spreadsheetImport={spreadsheetImport} getPublishLabel={getPublishLabel} />
      }
    >
      {file ? (
        <ScrollContent>
          <FileCard
            name={file.name}
            meta={t('billing.import.dates', {
              month: calendar.formatMonth(dates.period),
              date: calendar.formatDate(dates.dueDate),
            })}
            onChange={() => setIsChangingSource(true)}
          />
          <ImportPreviewView
            spreadsheetImport={spreadsheetImport}
            columnTypes={columnTypes}
            renderSummary={(preview) => <BatchSummary preview={preview} />}
            renderDetails={(preview) => (
              <>
                <OverwriteSwitch
                  title={t('billing.import.overwrite')}
                  meta={t('billing.preview.conflicts', { billCount: preview.conflictCount })}
                  conflictCount={preview.conflictCount}
                  isOn={spreadsheetImport.overwrite}
                  onChange={spreadsheetImport.setOverwrite}
                />
                <BatchComparison preview={preview} />
              </>
            )}
          />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <Card className="gap-2 p-5">
            <IconTile icon={FileSpreadsheet} tone="success" />
            <Text variant="heading">{t('billing.import.introTitle')}</Text>
            <Text color="muted">{t('billing.import.introMessage')}</Text>
          </Card>
          <BillDateFields dates={dates} onChange={setDates} />
        </ScrollContent>
      )}
      {isChangingSource && (
        <Sheet title={t('billing.import.sourceTitle')} onClose={() => setIsChangingSource(false)}>
          <BillDateFields dates={dates} onChange={setDates} />
          <Button
            label={t('spreadsheets.chooseAnotherFile')}
            variant="secondary"
            onPress={replaceFile}
          />
          <Button label={t('common.done')} onPress={() => setIsChangingSource(false)} />
        </Sheet>
      )}
    </StackScreen>
  );
}
