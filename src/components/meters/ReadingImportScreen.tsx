import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OverwriteSwitch } from '@/components/spreadsheets/OverwriteSwitch';
import { MonthStepper } from '@/components/ui/actions/MonthStepper';
import { Card } from '@/components/ui/content/Card';
import { listOpenPeriods } from '@/domain/meters/readings';
import { useReadingImport } from '@/hooks/meters/useMeterImports';
import { useCalendar } from '@/hooks/useCalendar';

import { MeterImportLayout } from './MeterImportLayout';

export function ReadingImportScreen() {
  const { t } = useTranslation();
  const [currentPeriod] = listOpenPeriods(useCalendar());
  const params = useLocalSearchParams<{ period?: string }>();
  const { spreadsheetImport, period, setPeriod } = useReadingImport(params.period ?? currentPeriod);
  return (
    <MeterImportLayout
      kind="readings"
      spreadsheetImport={spreadsheetImport}
      countChanges={({ newCount, correctionCount }) => newCount + correctionCount}
      renderOptions={({ conflictCount }) => (
        <OverwriteSwitch
          title={t('meters.import.readings.overwrite')}
          meta={t('meters.import.readings.conflicts', { total: conflictCount })}
          conflictCount={conflictCount}
          isOn={spreadsheetImport.overwrite}
          onChange={spreadsheetImport.setOverwrite}
        />
      )}
    >
      <Card className="p-1">
        <MonthStepper month={period} maxMonth={currentPeriod} onChange={setPeriod} />
      </Card>
    </MeterImportLayout>
  );
}
