import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { type AuditFilter, useAuditEntries } from '@/hooks/audit/useAuditEntries';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsManager } from '@/hooks/useSession';

import { AuditEntryRow } from './AuditEntryRow';

const VISIBLE_ENTRY_COUNT = 3;

function RecentEntries(filter: AuditFilter) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const query = useAuditEntries(filter);
  if (query.data?.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={t('audit.trail')} />
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} />}>
        {(entries) => (
          <RowGroup>
            {entries.slice(0, VISIBLE_ENTRY_COUNT).map((entry) => (
              <AuditEntryRow
                key={entry.id}
                entry={entry}
                time={calendar.formatDateTime(entry.createdAt)}
              />
            ))}
            {entries.length > VISIBLE_ENTRY_COUNT && (
              <Row
                title={t('audit.showAll')}
                onPress={() => router.push({ pathname: '/audit-log', params: { ...filter } })}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}

/** The latest changes of one record or house, for its own screen. Only a manager sees them. */
export function AuditTrail(filter: AuditFilter) {
  return useIsManager() ? <RecentEntries {...filter} /> : null;
}
