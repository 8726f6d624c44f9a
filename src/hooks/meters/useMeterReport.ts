import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useApiForm } from '@/hooks/useApiForm';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  getMeterReport,
  getMeterSettings,
  listMeterSubmissions,
  updateMeterSettings,
} from '@/http/generated/api';
import type { MeterSettings } from '@/http/generated/api.schemas';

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
