import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileCard } from '@/components/spreadsheets/FileCard';
import { ImportButton } from '@/components/spreadsheets/ImportButton';
import { ImportPreviewView } from '@/components/spreadsheets/ImportPreviewView';
import { Card } from '@/components/ui/content/Card';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { DayPicker } from '@/components/ui/fields/DayPicker';
import { Field } from '@/components/ui/fields/Field';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { shiftPeriod } from '@/domain/bills/billRules';
import { useOpeningBalanceImport } from '@/hooks/openingBalances/useOpeningBalanceImport';
import { useCalendar } from '@/hooks/useCalendar';
import { BalanceColumnType, type OpeningBalanceImportResponse } from '@/http/generated/api.schemas';

import { OpeningBalanceSummary } from './OpeningBalanceSummary';

export function OpeningBalanceImportScreen() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [effectiveOn, setEffectiveOn] = useState(`${shiftPeriod(calendar, 0)}-01`);
  const spreadsheetImport = useOpeningBalanceImport(effectiveOn);
  const { file, pickFile } = spreadsheetImport;
  const columnTypes = Object.values(BalanceColumnType).map((value) => ({
    value,
    label: t(`openingBalances.columnTypes.${value}`),
  }));

  function getPublishLabel({ debtCount, creditCount }: OpeningBalanceImportResponse) {
    const count = debtCount + creditCount;
    return count > 0 ? t('openingBalances.publish', { count }) : null;
  }

  return (
    <StackScreen
      title={t('openingBalances.title')}
      footer={
        <ImportButton spreadsheetImport={spreadsheetImport} getPublishLabel={getPublishLabel} />
      }
    >
      <ScrollContent>
        {file ? (
          <FileCard name={file.name} onChange={pickFile} />
        ) : (
          <Card className="gap-2 p-5">
            <IconTile icon={FileSpreadsheet} tone="success" />
            <Text variant="heading">{t('openingBalances.introTitle')}</Text>
            <Text color="muted">{t('openingBalances.introMessage')}</Text>
          </Card>
        )}
        <Field label={t('openingBalances.date')}>
          <DayPicker
            label={t('openingBalances.date')}
            day={effectiveOn}
            maxDay={calendar.getDay()}
            onChange={setEffectiveOn}
          />
        </Field>
        {file && (
          <ImportPreviewView
            spreadsheetImport={spreadsheetImport}
            columnTypes={columnTypes}
            renderSummary={(preview) => <OpeningBalanceSummary preview={preview} />}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
