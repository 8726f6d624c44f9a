import { useTranslation } from 'react-i18next';

import { useSpreadsheetImport } from '@/hooks/spreadsheets/useSpreadsheetImport';
import { importHouses } from '@/http/generated/api';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/useToastStore';

export function useHouseImport() {
  const { t } = useTranslation();
  return useSpreadsheetImport({
    sendForm: importHouses,
    fields: {},
    invalidates: ['houses', 'home'],
    onPublished: () => {
      showToast(t('households.import.done'));
      goBack();
    },
  });
}
