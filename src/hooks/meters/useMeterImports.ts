import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BILL_RESOURCES } from '@/hooks/bills/useBills';
import { useSpreadsheetImport } from '@/hooks/spreadsheets/useSpreadsheetImport';
import { importMeterReadings, importMeters } from '@/http/generated/api';
import type { MeterImportResponse, ReadingImportResponse } from '@/http/generated/api.schemas';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/useToastStore';

export function useMeterImport() {
  const { t } = useTranslation();
  return useSpreadsheetImport<MeterImportResponse, object>({
    sendForm: importMeters,
    fields: {},
    invalidates: ['meters', 'audit'],
    onPublished: () => {
      showToast(t('meters.import.meters.done'));
      goBack();
    },
  });
}

export function useReadingImport(initialPeriod: string) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(initialPeriod);
  const spreadsheetImport = useSpreadsheetImport<ReadingImportResponse, { period: string }>({
    sendForm: importMeterReadings,
    fields: { period },
    invalidates: ['meters', ...BILL_RESOURCES],
    onPublished: () => {
      showToast(t('meters.import.readings.done'));
      goBack();
    },
  });
  return { spreadsheetImport, period, setPeriod };
}
