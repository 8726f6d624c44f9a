import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { createFacility, getFacility, listFacilities, updateFacility } from '@/http/generated/api';
import type { FacilityResponse } from '@/http/generated/api.schemas';
import { createFacilityBody } from '@/http/generated/validation';
import { fetchAllItems } from '@/http/pagination';
import { PERSISTED } from '@/http/queryClient';
import { goBack } from '@/services/navigation';

export function useFacilities() {
  return useScreenQuery({
    queryKey: ['bookings', 'facilities'],
    queryFn: () => fetchAllItems(listFacilities),
    meta: PERSISTED,
  });
}

/** Not cached, because the form reads its default values only on mount. */
export function useFacility(facilityId: string) {
  return useScreenQuery({
    queryKey: ['bookings', 'detail', facilityId],
    queryFn: () => getFacility(facilityId),
    gcTime: 0,
  });
}

/** Creates a facility, or edits `facility`. */
export function useFacilityForm(facility?: FacilityResponse) {
  const { t } = useTranslation();
  return useApiForm({
    schema: createFacilityBody,
    defaultValues: {
      name: facility?.name ?? '',
      openFrom: facility?.openFrom ?? '08:00',
      openTo: facility?.openTo ?? '22:00',
      slotMinutes: facility?.slotMinutes ?? 60,
    },
    submit: (values, changes) =>
      facility ? updateFacility(facility.id, changes) : createFacility(values),
    invalidates: ['bookings'],
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
}

export function useSetFacilityActive(facilityId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (active: boolean) => updateFacility(facilityId, { active }),
    invalidates: ['bookings'],
    successMessage: t('common.saved'),
  });
}
