import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { usePassEntries } from '@/hooks/passes/usePassEntries';

import { EntryRow } from './EntryRow';

export function PassEntries({ passId }: { passId: string }) {
  const { t } = useTranslation();
  const { data, hasMore, isFetchingMore, fetchMore } = usePassEntries({ passId });
  return (
    <>
      <RowGroup label={t('passes.tabs.entries')}>
        {data?.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
      {hasMore && fetchMore && (
        <Button
          label={t('passes.entries.showEarlier')}
          variant="plain"
          isLoading={isFetchingMore}
          requiresNetwork
          onPress={fetchMore}
        />
      )}
    </>
  );
}
