import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/Text';
import { SearchInput } from '@/components/ui/fields/SearchInput';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { QueryView } from '@/components/ui/states/QueryView';
import { RowsSkeleton } from '@/components/ui/states/RowsSkeleton';
import { isRequestOpen } from '@/domain/serviceRequests/deadline';
import { useLinkRequest } from '@/hooks/serviceRequests/useRequestChanges';
import { useRequests } from '@/hooks/serviceRequests/useRequests';
import { useSearchTerm } from '@/hooks/useSearchTerm';
import type { RequestResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { CATEGORY_APPEARANCE } from './appearance';
import { describeLocation } from './location';

/** Chooses the open job that the request `requestId` becomes a part of. */
export function LinkSheet({ requestId, onClose }: { requestId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useRequests({ isOpen: true, search: useSearchTerm(searchText) || undefined });
  const link = useLinkRequest(requestId);

  function renderJobs(requests: RequestResponse[]) {
    const jobs = requests.filter(
      (job) => job.id !== requestId && !job.parentId && isRequestOpen(job),
    );
    if (jobs.length === 0) {
      return <Text variant="label">{t('serviceRequests.links.empty')}</Text>;
    }
    return (
      <RowGroup>
        {jobs.map((job) => (
          <Row
            key={job.id}
            {...CATEGORY_APPEARANCE[job.category]}
            requiresNetwork
            title={job.title}
            titleLines={2}
            meta={joinMeta(
              t('serviceRequests.number', { number: job.number }),
              describeLocation(t, job),
            )}
            onPress={() => link.mutate(job.id, { onSuccess: onClose })}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet title={t('serviceRequests.actions.link')} requiresNetwork onClose={onClose}>
      <Text color="muted">{t('serviceRequests.links.hint')}</Text>
      <SearchInput
        label={t('serviceRequests.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={3} />}>
        {renderJobs}
      </QueryView>
    </Sheet>
  );
}
