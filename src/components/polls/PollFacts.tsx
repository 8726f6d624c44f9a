import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { getMissingVoteCount } from '@/domain/polls/pollResults';
import { useCalendar } from '@/hooks/useCalendar';
import type { PollResponse, PollStatus } from '@/http/generated/api.schemas';

import { formatTurnout } from './formatPoll';

export function PollFacts({ poll, status }: { poll: PollResponse; status: PollStatus }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isClosed = status === 'closed';
  const missingVoteCount = getMissingVoteCount(poll);
  const visibility = poll.liveResults ? 'live' : 'hidden';
  const resultsNote = t(`polls.results.${isClosed ? 'final' : visibility}`);
  return (
    <RowGroup>
      {status === 'draft' ? (
        <Row icon={Users} title={resultsNote} />
      ) : (
        <Row icon={Users} title={formatTurnout(t, poll)} meta={resultsNote} />
      )}
      {!!poll.quorumPercent && (
        <Row
          icon={Scale}
          title={t('polls.quorum.title', {
            percent: poll.quorumPercent,
            count: poll.quorumCount ?? 0,
          })}
          meta={
            missingVoteCount > 0
              ? t(isClosed ? 'polls.quorum.missed' : 'polls.quorum.missing', {
                  count: missingVoteCount,
                })
              : t('polls.quorum.reached')
          }
        />
      )}
      {!isClosed && (
        <Row icon={Clock} title={calendar.formatDateTime(poll.closesAt)} meta={t('polls.closes')} />
      )}
      <Row
        icon={EyeOff}
        title={t(poll.canVote ? 'polls.confidential.title' : 'polls.confidential.generalTitle')}
        meta={t('polls.confidential.message')}
      />
    </RowGroup>
  );
}
