import { useTranslation } from 'react-i18next';

import { type ApiForm, useApiForm } from '@/hooks/useApiForm';
import { useCalendar } from '@/hooks/useCalendar';
import { hasErrorCode } from '@/http/errors';
import { createMaintenanceBlock } from '@/http/generated/api';
import type { FacilityResponse } from '@/http/generated/api.schemas';
import { createMaintenanceBlockBody } from '@/http/generated/validation';
import { goBack } from '@/services/navigation';
import { showConfirmation } from '@/stores/useDialogStore';

interface MaintenanceBlockValues {
  facilityId: string;
  start: string;
  end: string;
  reason: string;
  cancelBookings: boolean;
}

/** By default, blocks the opening hours of `facility` on `day`. */
export function useMaintenanceBlockForm(facility: FacilityResponse, day: string) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const closingDay = facility.openTo === '00:00' ? calendar.addDays(day, 1) : day;

  const form: ApiForm<MaintenanceBlockValues> = useApiForm<MaintenanceBlockValues, unknown>({
    schema: createMaintenanceBlockBody,
    defaultValues: {
      facilityId: facility.id,
      start: calendar.getInstant(day, facility.openFrom),
      end: calendar.getInstant(closingDay, facility.openTo),
      reason: '',
      cancelBookings: false,
    },
    submit: ({ facilityId, ...block }) => createMaintenanceBlock(facilityId, block),
    invalidates: ['bookings'],
    successMessage: t('bookings.block.created'),
    onSuccess: goBack,
    handleError: (error) => {
      if (!hasErrorCode(error, 'has_bookings')) {
        return false;
      }
      showConfirmation({
        title: t('bookings.block.conflictTitle'),
        message: t('bookings.block.conflictMessage'),
        confirmLabel: t('bookings.block.conflictConfirm'),
        cancelLabel: t('common.back'),
        isDestructive: true,
        requiresNetwork: true,
        onConfirm: () => form.submitConfirmed({ cancelBookings: true }),
      });
      return true;
    },
  });
  return form;
}
