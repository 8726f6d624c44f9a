import { useTranslation } from 'react-i18next';

import { BILL_RESOURCES } from '@/hooks/bills/useBills';
import { useSpreadsheetImport } from '@/hooks/spreadsheets/useSpreadsheetImport';
import { importOpeningBalances } from '@/http/generated/api';
import type { OpeningBalanceImportResponse } from '@/http/generated/api.schemas';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/useToastStore';

export function useOpeningBalanceImport(effectiveOn: string) {
  const { t } = useTranslation();
  return useSpreadsheetImport<OpeningBalanceImportResponse, { effectiveOn: string }>({
    sendForm: importOpeningBalances,
    fields: { effectiveOn },
    invalidates: BILL_RESOURCES,
    onPublished: () => {
      showToast(t('openingBalances.done'));
      goBack();
    },
  });
}
