import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { useEvent } from '@/hooks/events/useEvents';
import { useRouteId } from '@/hooks/useRouteId';

import { EventFormScreen } from './EventFormScreen';

export function EditEventScreen() {
  const { t } = useTranslation();
  const query = useEvent(useRouteId());
  return (
    <QueryScreen title={t('events.edit')} query={query}>
      {(event) => <EventFormScreen event={event} />}
    </QueryScreen>
  );
}
