import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar } from '@/components/ui/actions/ChipBar';
import { PagedList } from '@/components/ui/lists/PagedList';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { usePassEntries } from '@/hooks/passes/usePassEntries';
import { useCalendar } from '@/hooks/useCalendar';

import { EntryRow } from './EntryRow';
import { QueuedEntries } from './QueuedEntries';

export function EntryLog() {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [isFlagged, setIsFlagged] = useState(false);
  const emptyKey = isFlagged ? 'flagged' : 'entries';
  return (
    <PagedList
      query={usePassEntries(isFlagged ? { isFlagged } : {})}
      getSectionLabel={(entry) => calendar.formatDay(entry.enteredAt)}
      renderItem={(entry) => <EntryRow entry={entry} isDayHidden />}
      header={
        <>
          <ChipBar
            value={isFlagged}
            onChange={setIsFlagged}
            options={[
              { value: false, label: t('common.all') },
              { value: true, label: t('passes.entries.flagged') },
            ]}
          />
          <QueuedEntries />
        </>
      }
      empty={
        <EmptyState
          icon={isFlagged ? Flag : DoorOpen}
          title={t(`passes.empty.${emptyKey}Title`)}
          message={t(`passes.empty.${emptyKey}Message`)}
        />
      }
    />
  );
}
