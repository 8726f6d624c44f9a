import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { TownCalendar } from '@/utils/dates';

import { useUser } from './useSession';

export function useCalendar(): TownCalendar {
  const { t, i18n } = useTranslation();
  const { townTimezone } = useUser();
  return useMemo(
    () =>
      new TownCalendar(townTimezone, i18n.language, {
        today: t('common.today'),
        yesterday: t('common.yesterday'),
        tomorrow: t('common.tomorrow'),
      }),
    [townTimezone, i18n.language, t],
  );
}
