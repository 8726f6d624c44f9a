import { useMeterImport } from '@/hooks/meters/useMeterImports';

import { MeterImportLayout } from './MeterImportLayout';

export function MeterImportScreen() {
  return (
    <MeterImportLayout
      kind="meters"
      spreadsheetImport={useMeterImport()}
      countChanges={({ newCount }) => newCount}
    />
  );
}
