import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@/constants/limits';
import { useServices } from '@/hooks/useServices';
import type { LocalAttachment } from '@/services/attachments';
import type { LocalFile } from '@/services/types';
import { showToast } from '@/stores/useToastStore';

// Android's file providers give a CSV file any of the last four types.
const MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/vnd.ms-excel.sheet.binary.macroenabled.12',
  'application/vnd.oasis.opendocument.spreadsheet',
  'text/tab-separated-values',
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
];

/** Returns a function that opens the system picker. Each pick has a new `id`. */
export function useSpreadsheetPicker(onPick: (file: LocalAttachment) => void): () => void {
  const { t } = useTranslation();
  const { files } = useServices();

  function acceptFile([file]: LocalFile[]): void {
    if (file && file.size > MAX_FILE_BYTES) {
      showToast(t('files.tooLarge', { name: file.name, limit: MAX_FILE_MEGABYTES }), 'error');
    } else if (file) {
      onPick({ ...file, id: randomUUID() });
    }
  }

  return () => {
    files
      .pickDocument(MIME_TYPES)
      .then(acceptFile, () => showToast(t('files.pickFailed'), 'error'));
  };
}
