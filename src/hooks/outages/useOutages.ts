import { useTranslation } from 'react-i18next';

import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  createOutage,
  endOutage,
  getOutage,
  listOutages,
  listOutageStreets,
  updateOutage,
} from '@/http/generated/api';
import type { OutageKind, OutagePeriod, OutageResponse } from '@/http/generated/api.schemas';
import { createOutageBody } from '@/http/generated/validation';
import { cacheDetail, getInitialItemOptions } from '@/http/queryClient';
import { goBack } from '@/services/navigation';

const DEFAULT_DURATION_HOURS = 2;

export function useOutages(period: OutagePeriod) {
  return usePagedQuery({
    queryKey: ['outages', 'list', { period }],
    fetchPage: (page) => listOutages({ ...page, period }),
    isPersisted: period === 'active',
    getExpiry: period === 'active' ? ({ expiresAt }) => expiresAt ?? undefined : undefined,
  });
}

export function useOutage(outageId: string) {
  return useScreenQuery({
    queryKey: ['outages', 'detail', outageId],
    queryFn: () => getOutage(outageId),
    ...getInitialItemOptions<OutageResponse>('outages', outageId),
  });
}

export function useOutageStreets() {
  return useScreenQuery({
    queryKey: ['houses', 'outageStreets'],
    queryFn: () => listOutageStreets(),
  });
}

/** Announces an outage, or updates `outage`. With `startsNow`, the server sets `startsAt`. */
export function useOutageForm(outage?: OutageResponse) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const nextHour = calendar.getMoment().startOf('hour').add(1, 'hour');
  const earliestEnd =
    outage && nextHour.isBefore(outage.startsAt) ? outage.startsAt : nextHour.valueOf();
  return useApiForm({
    schema: createOutageBody,
    defaultValues: {
      // The fallback `other` selects no choice and fails validation, so it is never sent.
      kind: (outage?.kind ?? 'power') as OutageKind,
      streets: outage?.streets ?? [],
      startsNow: !outage,
      isEndUnknown: outage?.expectedEndAt === null,
      startsAt: outage?.startsAt ?? nextHour.toISOString(),
      expectedEndAt:
        outage?.expectedEndAt ??
        calendar.getMoment(earliestEnd).add(DEFAULT_DURATION_HOURS, 'hours').toISOString(),
      description: outage?.description ?? '',
    },
    submit: (
      { startsNow, isEndUnknown, ...values },
      { isEndUnknown: toggledValue, ...changes },
    ) => {
      const expectedEndAt = isEndUnknown ? null : values.expectedEndAt;
      const isEndChanged = toggledValue !== undefined || 'expectedEndAt' in changes;
      return outage
        ? updateOutage(outage.id, { ...changes, ...(isEndChanged && { expectedEndAt }) })
        : createOutage({ ...values, expectedEndAt, startsAt: startsNow ? null : values.startsAt });
    },
    invalidates: ['outages', 'home'],
    successMessage: outage ? t('common.saved') : t('outages.announced'),
    onSuccess: goBack,
  });
}

export function useEndOutage(outageId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => endOutage(outageId),
    invalidates: ['outages', 'home'],
    successMessage: t('outages.announced'),
    onSuccess: (outage) => cacheDetail('outages', outage),
  });
}
