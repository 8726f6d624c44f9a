import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';
import { useEvent } from '@/hooks/events/useEvents';
import { useRouteId } from '@/hooks/useRouteId';

import { EventDetail } from './EventDetail';

export function EventScreen() {
  const { t } = useTranslation();
  const query = useEvent(useRouteId());
  return (
    <QueryScreen
      title={t('events.title')}
      query={query}
      skeleton={
        <>
          <SkeletonBlock className="h-36 rounded-2xl" />
          <SkeletonBlock className="h-6 w-24 rounded-full" />
          <SkeletonBlock className="h-8 w-3/4" />
          <RowsSkeleton rowCount={3} />
        </>
      }
    >
      {(event) => <EventDetail event={event} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
