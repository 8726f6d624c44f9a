import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { usePoll } from '@/hooks/polls/usePolls';
import { useRouteId } from '@/hooks/useRouteId';

import { PollFormScreen } from './PollFormScreen';

export function EditPollScreen() {
  const { t } = useTranslation();
  const query = usePoll(useRouteId());
  return (
    <QueryScreen title={t('polls.edit')} query={query}>
      {(poll) => <PollFormScreen draft={poll} />}
    </QueryScreen>
  );
}
