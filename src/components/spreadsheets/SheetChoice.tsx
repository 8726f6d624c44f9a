import { useTranslation } from 'react-i18next';

import { ChipBar } from '@/components/ui/actions/ChipBar';
import { Field } from '@/components/ui/fields/Field';
import type { ImportPreview } from '@/hooks/spreadsheets/useSpreadsheetImport';

interface SheetChoiceProps {
  preview: ImportPreview;
  onChange: (sheetName: string) => void;
}

/** Renders nothing unless the workbook has several sheets. */
export function SheetChoice({ preview, onChange }: SheetChoiceProps) {
  const { t } = useTranslation();
  if (preview.sheetNames.length < 2) {
    return null;
  }
  return (
    <Field label={t('spreadsheets.sheet')}>
      <ChipBar
        options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
        value={preview.sheetName ?? ''}
        onChange={onChange}
      />
    </Field>
  );
}
