import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { usePoll } from '@/hooks/polls/usePolls';
import { useRouteId } from '@/hooks/useRouteId';

import { PollDetail } from './PollDetail';

export function PollScreen() {
  const { t } = useTranslation();
  const query = usePoll(useRouteId());
  return (
    <QueryScreen title={t('polls.title')} query={query}>
      {(poll) => <PollDetail poll={poll} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
