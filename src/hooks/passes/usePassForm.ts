import { router, useLocalSearchParams } from 'expo-router';

import { repeatPeriod } from '@/domain/passes/passRepetition';
import { useApiForm } from '@/hooks/useApiForm';
import { useCalendar } from '@/hooks/useCalendar';
import { createPass } from '@/http/generated/api';
import type {
  PassCreate,
  PassResponse,
  PassSchedule,
  PassType,
} from '@/http/generated/api.schemas';
import { createPassBody } from '@/http/generated/validation';
import { queryClient } from '@/http/queryClient';
import { getServerTime } from '@/stores/useServerClockStore';
import type { TownCalendar } from '@/utils/dates';

import { cachePass } from './usePasses';

const WORKING_HOURS: PassSchedule = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: '08:00',
  endTime: '19:00',
};

export interface PassFormValues {
  type: PassType;
  guestName: string;
  plate: string | null;
  oneTimeValidity: 'default' | 'day' | 'range';
  permanentValidity: 'default' | 'through';
  validFrom: string;
  validTo: string;
  validThrough: string;
  hours: 'always' | 'weekly';
  schedule: PassSchedule;
}

/** Returns the request fields of the chosen validity. If there are none, the server applies its default. */
function buildValidity(values: PassFormValues, calendar: TownCalendar): Partial<PassCreate> {
  const { validFrom, validTo, validThrough } = values;
  switch (values.type === 'one_time' ? values.oneTimeValidity : values.permanentValidity) {
    case 'day':
      return { validFrom: calendar.getInstant(validThrough), validThrough };
    case 'range':
      return { validFrom, validTo };
    case 'through':
      return { validThrough };
    case 'default':
      return {};
  }
}

function buildDefaultValues(
  earlier: PassResponse | undefined,
  calendar: TownCalendar,
): PassFormValues {
  const now = getServerTime();
  const currentHour = calendar.getMoment(now).startOf('hour');
  const period = earlier ? repeatPeriod(earlier, calendar, now) : {};
  return {
    type: earlier?.type ?? 'one_time',
    guestName: earlier?.guestName ?? '',
    plate: earlier?.plate ?? '',
    oneTimeValidity: period.validTo ? 'range' : 'default',
    permanentValidity: period.validThrough ? 'through' : 'default',
    validFrom: period.validFrom ?? currentHour.toISOString(),
    validTo: period.validTo ?? currentHour.clone().add(4, 'hours').toISOString(),
    validThrough: period.validThrough ?? calendar.addDays(calendar.getDay(now), 1),
    hours: earlier?.schedule ? 'weekly' : 'always',
    schedule: earlier?.schedule ?? WORKING_HOURS,
  };
}

/** "Invite again" prefills the form from the open pass that the route's `earlierId` names. */
export function usePassForm() {
  const calendar = useCalendar();
  const { earlierId } = useLocalSearchParams<{ earlierId?: string }>();
  const earlierPass = queryClient.getQueryData<PassResponse>(['passes', 'detail', earlierId]);
  const form = useApiForm({
    schema: createPassBody,
    defaultValues: buildDefaultValues(earlierPass, calendar),
    submit: (values) => {
      const { clientId, type, guestName, plate, hours, schedule } = values;
      return createPass({
        clientId,
        type,
        guestName,
        plate,
        ...buildValidity(values, calendar),
        ...(type === 'permanent' && hours === 'weekly' && { schedule }),
      });
    },
    invalidates: ['passes', 'home'],
    onSuccess: (pass) => {
      cachePass(pass);
      router.replace(`/passes/${pass.id}`);
    },
  });
  return { form, isPrefilled: !!earlierId };
}
