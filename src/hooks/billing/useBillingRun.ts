import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UPLOAD_TIMEOUT_MS } from '@/constants/limits';
import { type BillDates, getDefaultBillDates } from '@/domain/bills/billRules';
import { BILL_RESOURCES } from '@/hooks/bills/useBills';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { createBillingRun } from '@/http/generated/api';
import { goBack } from '@/services/navigation';

/** Previews the chosen month, and publishes it. */
export function useBillingRun() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [fields, setFields] = useState(() => ({
    ...getDefaultBillDates(calendar),
    overwrite: false,
  }));

  function sendRun(dryRun: boolean) {
    return createBillingRun({ ...fields, dryRun }, { timeout: UPLOAD_TIMEOUT_MS });
  }

  const previewQuery = useScreenQuery({
    queryKey: ['bills', 'run', { period: fields.period, overwrite: fields.overwrite }],
    queryFn: () => sendRun(true),
    // The user leaves to add an area or a reading, and must see its effect on returning.
    staleTime: 0,
    gcTime: 0,
  });
  const publication = useApiMutation({
    mutationFn: () => sendRun(false),
    invalidates: [...BILL_RESOURCES, 'meters'],
    successMessage: t('billing.batch.published'),
    onSuccess: goBack,
  });

  return {
    fields,
    previewQuery,
    publication,
    setDates: ({ period, dueDate }: BillDates) =>
      setFields({ period, dueDate, overwrite: fields.overwrite && period === fields.period }),
    setOverwrite: (overwrite: boolean) => setFields({ ...fields, overwrite }),
  };
}
