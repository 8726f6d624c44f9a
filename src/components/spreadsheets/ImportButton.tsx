import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import type { ImportPreview, SpreadsheetImport } from '@/hooks/spreadsheets/useSpreadsheetImport';

interface ImportButtonProps<Preview extends ImportPreview> {
  spreadsheetImport: SpreadsheetImport<Preview>;
  /** Returns null if publishing `preview` would change nothing. */
  getPublishLabel: (preview: Preview) => string | null;
}

/** The import's footer: the file picker button, then the publish button or why it is disabled. */
export function ImportButton<Preview extends ImportPreview>({
  spreadsheetImport: { file, previewQuery, isPublishing, pickFile, publishFile },
  getPublishLabel,
}: ImportButtonProps<Preview>) {
  const { t } = useTranslation();
  if (!file) {
    return (
      <Button
        label={t('spreadsheets.chooseFile')}
        icon={FileUp}
        onPress={pickFile}
        requiresNetwork
      />
    );
  }

  const { data: preview, isFetching, isPlaceholderData } = previewQuery;
  const publishProps = { onPress: publishFile, requiresNetwork: true };
  if (isFetching || isPlaceholderData) {
    return <Button {...publishProps} label={t('spreadsheets.reading')} isLoading isDisabled />;
  }
  if (!preview) {
    return <Button {...publishProps} label={t('spreadsheets.noChanges')} isDisabled />;
  }
  if (preview.errorCount > 0) {
    const label = t('spreadsheets.fixErrors', { count: preview.errorCount });
    return <Button {...publishProps} label={label} isDisabled />;
  }
  const publishLabel = getPublishLabel(preview);
  return (
    <Button
      {...publishProps}
      label={publishLabel ?? t('spreadsheets.noChanges')}
      isDisabled={!publishLabel}
      isLoading={isPublishing}
    />
  );
}
