import { useTranslation } from 'react-i18next';

import { getEventExpiry } from '@/domain/events/eventStatus';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  cancelEvent,
  createEvent,
  getEvent,
  listEvents,
  updateAttendance,
  updateEvent,
} from '@/http/generated/api';
import type { EventCategory, EventDetailResponse, EventPeriod } from '@/http/generated/api.schemas';
import { createEventBody } from '@/http/generated/validation';
import { cacheDetail } from '@/http/queryClient';
import { goBack } from '@/services/navigation';

export function useEvents(period: EventPeriod, category: EventCategory | undefined) {
  return usePagedQuery({
    queryKey: ['events', 'list', { period, category }],
    fetchPage: (page) => listEvents({ ...page, period, category }),
    getExpiry: getEventExpiry,
  });
}

export function useEvent(eventId: string) {
  return useScreenQuery({
    queryKey: ['events', 'detail', eventId],
    queryFn: () => getEvent(eventId),
  });
}

/** Creates an event, or edits `event`. */
export function useEventForm(event?: EventDetailResponse) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const tomorrow = calendar.addDays(calendar.getDay(), 1);
  return useApiForm({
    schema: createEventBody,
    defaultValues: {
      title: event?.title ?? '',
      category: event?.category ?? 'meetup',
      place: event?.place ?? '',
      startsAt: event?.startsAt ?? calendar.getInstant(tomorrow, '18:00'),
      endsAt: event?.endsAt ?? calendar.getInstant(tomorrow, '20:00'),
      description: event?.description ?? '',
    },
    submit: (values, changes) => (event ? updateEvent(event.id, changes) : createEvent(values)),
    invalidates: ['events', 'home'],
    successMessage: event ? t('common.saved') : t('events.published'),
    onSuccess: goBack,
  });
}

export function useUpdateAttendance(eventId: string) {
  return useApiMutation({
    mutationFn: (going: boolean) => updateAttendance(eventId, { going }),
    invalidates: ['events', 'home'],
    onSuccess: (event) => cacheDetail('events', event),
  });
}

export function useCancelEvent(eventId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => cancelEvent(eventId),
    invalidates: ['events', 'home'],
    successMessage: t('events.cancel.done'),
    onSuccess: (event) => cacheDetail('events', event),
  });
}
