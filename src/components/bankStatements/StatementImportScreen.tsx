import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { FileCard } from '@/components/spreadsheets/FileCard';
import { ImportButton } from '@/components/spreadsheets/ImportButton';
import { ImportPreviewView } from '@/components/spreadsheets/ImportPreviewView';
import { Card } from '@/components/ui/content/Card';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useStatementImport } from '@/hooks/bankStatements/useBankStatements';
import { StatementColumnType } from '@/http/generated/api.schemas';

import { StatementImportSummary } from './StatementImportSummary';

export function StatementImportScreen() {
  const { t } = useTranslation();
  const spreadsheetImport = useStatementImport();
  const { file, pickFile } = spreadsheetImport;
  const columnTypes = Object.values(StatementColumnType).map((value) => ({
    value,
    label: t(`bank.import.columnTypes.${value}`),
  }));
  // A statement without new credits is still imported, to record that it was checked.
  return (
    <StackScreen
      title={t('bank.import.title')}
      footer={
        <ImportButton
          spreadsheetImport={spreadsheetImport}
          getPublishLabel={() => t('bank.import.publish')}
        />
      }
    >
      <ScrollContent>
        {file ? (
          <>
            <FileCard name={file.name} meta={t('bank.import.fileMeta')} onChange={pickFile} />
            <ImportPreviewView
              spreadsheetImport={spreadsheetImport}
              columnTypes={columnTypes}
              renderSummary={(preview) => <StatementImportSummary preview={preview} />}
            />
          </>
        ) : (
          <Card className="gap-2 p-5">
            <IconTile icon={Landmark} tone="success" />
            <Text variant="heading">{t('bank.import.introTitle')}</Text>
            <Text color="muted">{t('bank.import.introMessage')}</Text>
          </Card>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
