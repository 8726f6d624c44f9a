import { useTranslation } from 'react-i18next';

import { formatValueInput } from '@/domain/meters/readings';
import { BILL_RESOURCES } from '@/hooks/bills/useBills';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useIsOffice, useUser } from '@/hooks/useSession';
import {
  createMeter,
  deleteMeter,
  deleteMeterReading,
  getMeter,
  listMeterReadings,
  listMeters,
  updateMeter,
} from '@/http/generated/api';
import type { MeterResponse, MeterUtility } from '@/http/generated/api.schemas';
import { createMeterBody, updateMeterBody } from '@/http/generated/validation';
import { getInitialItemOptions } from '@/http/queryClient';
import { goBack } from '@/services/navigation';

// The server's limit for one house, so that a count of its meters needs only one page.
const MAX_METERS_PER_HOUSE = 50;

export function useCanEditMeters(): boolean {
  const { role } = useUser();
  return useIsOffice() || role === 'owner';
}

/** Without `houseId`, lists the meters of the user's own house. */
export function useMeters(houseId: string | undefined) {
  return usePagedQuery({
    queryKey: ['meters', 'list', { houseId }],
    fetchPage: (page) => listMeters({ ...page, houseId, limit: MAX_METERS_PER_HOUSE }),
  });
}

export function useMeter(meterId: string) {
  return useScreenQuery({
    queryKey: ['meters', 'detail', meterId],
    queryFn: () => getMeter(meterId),
    ...getInitialItemOptions<MeterResponse>('meters', meterId),
  });
}

export function useMeterReadings(meterId: string) {
  return usePagedQuery({
    queryKey: ['meters', 'readings', meterId],
    recordId: meterId,
    fetchPage: (page) => listMeterReadings(meterId, page),
  });
}

export function useNewMeterForm(houseId: string | undefined) {
  const { t } = useTranslation();
  const user = useUser();
  return useApiForm({
    schema: createMeterBody,
    defaultValues: {
      houseId: houseId ?? user.houseId,
      utility: 'water' as MeterUtility,
      name: '',
      serialNumber: '',
      hasNightZone: false,
      initialValue: '',
      initialNightValue: '',
    },
    submit: (values) =>
      createMeter({ ...values, hasNightZone: values.utility === 'power' && values.hasNightZone }),
    invalidates: ['meters'],
    successMessage: t('meters.meter.added'),
    onSuccess: goBack,
  });
}

export function useEditMeterForm(meter: MeterResponse, onSuccess: () => void) {
  const { t } = useTranslation();
  return useApiForm({
    schema: updateMeterBody,
    defaultValues: {
      name: meter.name ?? '',
      serialNumber: meter.serialNumber ?? '',
      initialValue: formatValueInput(meter.initialValue),
      initialNightValue: formatValueInput(meter.initialNightValue),
    },
    submit: (_values, changes) => updateMeter(meter.id, changes),
    invalidates: ['meters', ...BILL_RESOURCES],
    successMessage: t('common.saved'),
    onSuccess,
  });
}

export function useSetMeterActive(meterId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (active: boolean) => updateMeter(meterId, { active }),
    invalidates: ['meters'],
    successMessage: t('common.saved'),
  });
}

export function useDeleteMeter(meterId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => deleteMeter(meterId),
    invalidates: ['meters'],
    successMessage: t('meters.meter.deleted'),
    onSuccess: goBack,
  });
}

export function useDeleteReading(readingId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => deleteMeterReading(readingId),
    invalidates: ['meters', ...BILL_RESOURCES],
    successMessage: t('meters.reading.deleted'),
  });
}
