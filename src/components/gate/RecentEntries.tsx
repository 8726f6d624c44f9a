import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/components/passes/EntryRow';
import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { usePassEntries } from '@/hooks/passes/usePassEntries';

const ROW_COUNT = 3;

export function RecentEntries() {
  const { t } = useTranslation();
  const query = usePassEntries();
  return (
    <>
      <SectionLabel label={t('passes.entries.recent')} />
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={ROW_COUNT} />}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon={DoorOpen}
              title={t('passes.empty.entriesTitle')}
              message={t('passes.empty.entriesMessage')}
            />
          ) : (
            <RowGroup>
              {entries.slice(0, ROW_COUNT).map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
              <Row
                title={t('passes.entries.openLog')}
                onPress={() => router.push('/passes?tab=entries')}
              />
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
}
