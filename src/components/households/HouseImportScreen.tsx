import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HousePlus from 'lucide-react-native/icons/house-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { FileCard } from '@/components/spreadsheets/FileCard';
import { ImportButton } from '@/components/spreadsheets/ImportButton';
import { ImportPreviewView } from '@/components/spreadsheets/ImportPreviewView';
import { StatCard } from '@/components/ui/content/StatCard';
import { TileRow } from '@/components/ui/content/TileRow';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useHouseImport } from '@/hooks/households/useHouseImport';
import { useIsManager } from '@/hooks/useSession';
import { HouseColumnType, type HouseImportResponse } from '@/http/generated/api.schemas';

import { ScreenIntro } from './ScreenIntro';

const OPTIONAL_COLUMNS = ['address', 'areas', 'people'] as const;

export function HouseImportScreen() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const houseImport = useHouseImport();
  const columnTypes = Object.values(HouseColumnType).map((value) => ({
    value,
    label: t(`households.import.columnTypes.${value}`),
  }));

  function getPublishLabel({ newCount, updatedCount }: HouseImportResponse): string | null {
    const count = newCount + updatedCount;
    return count > 0 ? t('households.import.publish', { count }) : null;
  }

  function renderSummary({ newCount, updatedCount, unchangedCount }: HouseImportResponse) {
    return (
      <TileRow>
        <StatCard icon={HousePlus} label={t('households.import.new')} value={String(newCount)} />
        <StatCard
          icon={RefreshCw}
          label={t('households.import.updated')}
          value={String(updatedCount)}
          note={t('households.import.unchanged', { houseCount: unchangedCount })}
        />
      </TileRow>
    );
  }

  return (
    <StackScreen
      title={t('households.import.title')}
      footer={<ImportButton spreadsheetImport={houseImport} getPublishLabel={getPublishLabel} />}
    >
      <ScrollContent>
        {houseImport.file ? (
          <>
            <FileCard name={houseImport.file.name} onChange={houseImport.pickFile} />
            <ImportPreviewView
              spreadsheetImport={houseImport}
              columnTypes={columnTypes}
              renderSummary={renderSummary}
            />
          </>
        ) : (
          <>
            <ScreenIntro
              icon={FileSpreadsheet}
              tone="success"
              title={t('households.import.heading')}
              message={t('households.import.message')}
            />
            <RowGroup label={t('spreadsheets.columns')}>
              <Row title={t('households.house.number')} value={t('households.import.required')} />
              {OPTIONAL_COLUMNS.map((name) => (
                <Row
                  key={name}
                  title={t(`households.import.columns.${name}`)}
                  value={t('households.import.optional')}
                />
              ))}
              {isManager && (
                <Row
                  title={t('households.house.alarmHubId')}
                  value={t('households.import.optional')}
                />
              )}
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
