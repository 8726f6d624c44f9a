import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';

import { getDeadlineState } from '@/domain/serviceRequests/deadline';
import { useCalendar } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import type { RequestResponse } from '@/http/generated/api.schemas';

import { IconLabel } from './IconLabel';

const ICONS = { running: Clock, paused: CirclePause, late: ClockAlert };

export function DeadlineLabel({ request }: { request: RequestResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const state = getDeadlineState(request, useNow());
  if (state === 'finished') {
    return null;
  }
  const time = calendar.formatDateTime(request.dueAt).toLowerCase();
  const date = `${calendar.formatDate(request.dueAt)}, ${calendar.formatTime(request.dueAt)}`;
  const isDayNamed = calendar.formatDay(request.dueAt) !== calendar.formatDate(request.dueAt);
  return (
    <IconLabel
      icon={ICONS[state]}
      color={state === 'late' ? 'danger' : 'muted'}
      label={t(`serviceRequests.deadline.${state}`, { time: isDayNamed ? time : date })}
    />
  );
}
