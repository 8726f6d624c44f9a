import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { PagedList } from '@/components/ui/lists/PagedList';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { useRefreshSecurity } from '@/hooks/alarms/useAlarm';
import { useSecurityEvents } from '@/hooks/alarms/useIncidents';
import { useUnsentPanic } from '@/hooks/alarms/usePanic';
import { useUser } from '@/hooks/useSession';

import { SecurityEventRow } from './SecurityEventRow';

/** A household's events, or the town's resolved incidents, scrolling below `children`. */
export function SecurityHistory({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const scope = useUser().houseId ? 'household' : 'town';
  const query = useSecurityEvents(scope === 'town' ? { resolved: true } : {});
  const refreshSecurity = useRefreshSecurity();
  const unsentPanic = useUnsentPanic();
  return (
    <PagedList
      query={query}
      scrollToTopKey={unsentPanic?.item.clientId}
      onRefresh={refreshSecurity}
      header={
        <>
          {children}
          <SectionLabel label={t('alarms.history')} />
        </>
      }
      renderItem={(event) => <SecurityEventRow event={event} />}
      skeleton={<RowsSkeleton rowCount={3} />}
      empty={
        <EmptyState
          icon={Clock}
          title={t(`alarms.empty.${scope}Title`)}
          message={t(`alarms.empty.${scope}Message`)}
        />
      }
    />
  );
}
