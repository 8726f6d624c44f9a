import { router, useLocalSearchParams } from 'expo-router';

import { useApiForm } from '@/hooks/useApiForm';
import { useCalendar } from '@/hooks/useCalendar';
import { createPass } from '@/http/generated/api';
import type { PassCreate, PassType } from '@/http/generated/api.schemas';
import { createPassBody } from '@/http/generated/validation';
import type { TownCalendar } from '@/utils/dates';

import { cacheCreatedPass } from './usePasses';

export const MAX_DAYS_AHEAD = 365;

export interface PassFormValues {
  type: PassType;
  guestName: string;
  plate: string | null;
  oneTimeValidity: 'default' | 'day' | 'range';
  permanentValidity: 'default' | 'through';
  validFrom: string;
  validTo: string;
  validThrough: string;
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

/** "Invite again" prefills the form through the route's `guestName`, `plate` and `type`. */
export function usePassForm() {
  const calendar = useCalendar();
  const params = useLocalSearchParams<{ guestName?: string; plate?: string; type?: string }>();
  const currentHour = calendar.getMoment().startOf('hour');
  const defaultValues: PassFormValues = {
    type: params.type === 'permanent' ? 'permanent' : 'one_time',
    guestName: params.guestName ?? '',
    plate: params.plate ?? '',
    oneTimeValidity: 'default',
    permanentValidity: 'default',
    validFrom: currentHour.toISOString(),
    validTo: currentHour.clone().add(4, 'hours').toISOString(),
    validThrough: calendar.addDays(calendar.getDay(), 1),
  };
  return useApiForm({
    schema: createPassBody,
    defaultValues,
    submit: (values) => {
      const { clientId, type, guestName, plate } = values;
      return createPass({ clientId, type, guestName, plate, ...buildValidity(values, calendar) });
    },
    invalidates: ['passes', 'home'],
    onSuccess: (pass) => {
      cacheCreatedPass(pass);
      router.replace(`/passes/${pass.id}`);
    },
  });
}
