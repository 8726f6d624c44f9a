import { useTranslation } from 'react-i18next';

import { shiftPeriod } from '@/domain/bills/billRules';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  createTariff,
  deleteTariff,
  getTariff,
  listTariffs,
  updateTariff,
} from '@/http/generated/api';
import type { TariffBasis, TariffResponse, Utility } from '@/http/generated/api.schemas';
import { createTariffBody } from '@/http/generated/validation';
import { getInitialItemOptions } from '@/http/queryClient';
import { goBack } from '@/services/navigation';

export interface TariffValues {
  utility: Utility;
  label: string;
  basis: TariffBasis;
  rate: string;
  nightRate: string;
  validFrom: string;
  exemptHouseIds: string[];
}

export function useTariffs() {
  return usePagedQuery({ queryKey: ['tariffs', 'list'], fetchPage: (page) => listTariffs(page) });
}

export function useTariff(tariffId: string) {
  return useScreenQuery({
    queryKey: ['tariffs', 'detail', tariffId],
    queryFn: () => getTariff(tariffId),
    ...getInitialItemOptions<TariffResponse>('tariffs', tariffId),
  });
}

export function hasNightRate({ utility, basis }: Pick<TariffValues, 'utility' | 'basis'>): boolean {
  return utility === 'power' && basis === 'meter';
}

/** Edits `tariff` if `isEdit`. Otherwise sets a new tariff, starting from `tariff` if given. */
export function useTariffForm(tariff: TariffResponse | undefined, isEdit: boolean) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  // A town's first tariff starts in the month that the next run bills.
  const defaultPeriod = shiftPeriod(calendar, tariff ? 0 : -1);
  return useApiForm<TariffValues, TariffResponse>({
    schema: createTariffBody,
    defaultValues: {
      utility: tariff?.utility ?? 'maintenance',
      label: tariff?.label ?? '',
      basis: tariff?.basis ?? 'fixed',
      rate: tariff?.rate.replace('.', ',') ?? '',
      nightRate: tariff?.nightRate?.replace('.', ',') ?? '',
      validFrom: tariff && isEdit ? tariff.validFrom : defaultPeriod,
      exemptHouseIds: tariff?.exemptHouses.map(({ id }) => id) ?? [],
    },
    submit: (values, changes) => {
      const hiddenFields = hasNightRate(values) ? {} : { nightRate: null };
      if (tariff && isEdit) {
        return updateTariff(tariff.id, { ...changes, ...hiddenFields });
      }
      // Left out, the exemptions are those of the service's previous tariff.
      const exemptHouseIds = tariff ? values.exemptHouseIds : changes.exemptHouseIds;
      return createTariff({ ...values, ...hiddenFields, exemptHouseIds });
    },
    invalidates: ['tariffs', 'bills', 'audit'],
    successMessage: t('common.saved'),
    onSuccess: goBack,
  });
}

export function useDeleteTariff(tariffId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => deleteTariff(tariffId),
    invalidates: ['tariffs', 'bills', 'audit'],
    successMessage: t('billing.tariffs.deleted'),
    onSuccess: goBack,
  });
}
