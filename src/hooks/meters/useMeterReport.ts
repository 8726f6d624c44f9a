import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';
import { getApiUrl, getRequestHeaders } from '@/http/client';
import {
  getMeterReport,
  getMeterSettings,
  listMeterSubmissions,
  updateMeterSettings,
} from '@/http/generated/api';
import type { MeterSettings } from '@/http/generated/api.schemas';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The picker's value for a `reminderDay` of null. */
export const REMINDER_OFF = 'off';

export function useMeterReport(period: string) {
  return useScreenQuery({
    queryKey: ['meters', 'report', period],
    queryFn: () => getMeterReport({ period }),
  });
}

export function useMeterSubmissions(period: string, isMissing: boolean) {
  return usePagedQuery({
    queryKey: ['meters', 'submissions', { period, isMissing }],
    fetchPage: async (params) => {
      const page = await listMeterSubmissions({ ...params, period, isMissing });
      return { ...page, items: page.items.map((item) => ({ ...item, id: item.houseId })) };
    },
  });
}

export function useExportReadings() {
  const { files, sharing } = useServices();
  return useApiMutation({
    mutationFn: async (period: string) => {
      const uri = await files.downloadFile({
        url: getApiUrl('/meter-report/export', { period }),
        headers: getRequestHeaders(),
        // The workbook changes with every reading, so an earlier download must not be reused.
        cacheKey: randomUUID(),
        name: `meter-readings-${period}.xlsx`,
      });
      await sharing.shareFile(uri, XLSX_MIME);
    },
    invalidates: [],
  });
}

export function useMeterSettings() {
  return useScreenQuery({ queryKey: ['meters', 'settings'], queryFn: () => getMeterSettings() });
}

export function useReminderForm({ reminderDay }: MeterSettings, onSuccess: () => void) {
  const { t } = useTranslation();
  return useApiForm({
    schema: z.object({ day: z.string() }),
    defaultValues: { day: String(reminderDay ?? REMINDER_OFF) },
    submit: ({ day }) =>
      updateMeterSettings({ reminderDay: day === REMINDER_OFF ? null : Number(day) }),
    invalidates: ['meters'],
    successMessage: t('common.saved'),
    onSuccess,
  });
}
