import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BillDates, getDefaultBillDates } from '@/domain/bills/billRules';
import { BILL_RESOURCES } from '@/hooks/bills/useBills';
import { useSpreadsheetImport } from '@/hooks/spreadsheets/useSpreadsheetImport';
import { useCalendar } from '@/hooks/useCalendar';
import { importBills } from '@/http/generated/api';
import type { BillImportResponse } from '@/http/generated/api.schemas';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/useToastStore';

export function useBillImport() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [dates, setDates] = useState(() => getDefaultBillDates(calendar));
  const spreadsheetImport = useSpreadsheetImport<BillImportResponse, BillDates>({
    sendForm: importBills,
    fields: dates,
    invalidates: BILL_RESOURCES,
    onPublished: () => {
      showToast(t('billing.batch.published'));
      goBack();
    },
  });
  return { spreadsheetImport, dates, setDates };
}
