import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';

import { FileCard } from '@/components/spreadsheets/FileCard';
import { ImportButton } from '@/components/spreadsheets/ImportButton';
import { ImportPreviewView } from '@/components/spreadsheets/ImportPreviewView';
import { StatCard } from '@/components/ui/content/StatCard';
import { TileRow } from '@/components/ui/content/TileRow';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useCarImport } from '@/hooks/cars/useCars';
import { CarColumnType, type CarImportResponse } from '@/http/generated/api.schemas';

export function CarImportScreen() {
  const { t } = useTranslation();
  const carImport = useCarImport();
  const columnTypes = Object.values(CarColumnType).map((value) => ({
    value,
    label: t(`cars.import.columnTypes.${value}`),
  }));

  function getPublishLabel({ newCount }: CarImportResponse): string | null {
    return newCount > 0 ? t('cars.import.publish', { number: newCount }) : null;
  }

  function renderSummary({ newCount, unchangedCount }: CarImportResponse) {
    return (
      <TileRow>
        <StatCard icon={Car} label={t('cars.import.new')} value={String(newCount)} />
        <StatCard icon={Check} label={t('cars.import.unchanged')} value={String(unchangedCount)} />
      </TileRow>
    );
  }

  return (
    <StackScreen
      title={t('cars.import.title')}
      footer={<ImportButton spreadsheetImport={carImport} getPublishLabel={getPublishLabel} />}
    >
      <ScrollContent>
        {carImport.file ? (
          <>
            <FileCard name={carImport.file.name} onChange={carImport.pickFile} />
            <ImportPreviewView
              spreadsheetImport={carImport}
              columnTypes={columnTypes}
              renderSummary={renderSummary}
            />
          </>
        ) : (
          <EmptyState
            icon={FileSpreadsheet}
            tone="success"
            title={t('cars.import.heading')}
            message={t('cars.import.message')}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
