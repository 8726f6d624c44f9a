import EyeOff from 'lucide-react-native/icons/eye-off';
import Scale from 'lucide-react-native/icons/scale';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { Notice } from '@/components/ui/states/Notice';
import { getPollStatus, listLeadingOptions } from '@/domain/polls/pollResults';
import { useVote } from '@/hooks/polls/useVote';
import { useNow } from '@/hooks/useNow';
import { useIsManager } from '@/hooks/useSession';
import type { PollResponse } from '@/http/generated/api.schemas';

import { formatOutcome } from './formatPoll';
import { OpenPollButton } from './OpenPollButton';
import { PollBadges } from './PollBadges';
import { PollFacts } from './PollFacts';
import { PollMenuButton } from './PollMenuButton';
import { PollOption } from './PollOption';
import { ShareResultButton } from './ShareResultButton';
import { VoteFooter } from './VoteFooter';

interface PollDetailProps {
  poll: PollResponse;
  onRefresh: () => Promise<unknown>;
}

export function PollDetail({ poll, onRefresh }: PollDetailProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const status = getPollStatus(poll, useNow());
  const vote = useVote(poll);
  const canVote = poll.canVote && status === 'open';
  const selectedOptionId = canVote ? vote.selectedOptionId : poll.myOptionId;
  const leadingOptions = listLeadingOptions(poll);

  const footers = {
    draft: <OpenPollButton pollId={poll.id} />,
    open: !isManager && <VoteFooter poll={poll} vote={vote} />,
    closed: <ShareResultButton pollId={poll.id} />,
  };

  return (
    <StackScreen
      title={t('polls.title')}
      action={isManager && status !== 'closed' && <PollMenuButton poll={poll} />}
      footer={footers[status]}
    >
      <ScrollContent onRefresh={onRefresh}>
        <PollBadges poll={poll} status={status} />
        <Text role="heading" variant="title" className="text-[26px] leading-[32px]">
          {poll.question}
        </Text>
        {status === 'draft' && <Notice icon={EyeOff} message={t('polls.draftNotice')} />}
        {poll.status === 'closed' && (
          <Notice
            icon={leadingOptions.length === 1 ? Trophy : Scale}
            tone={leadingOptions.length === 1 ? 'success' : 'neutral'}
            message={formatOutcome(t, poll)}
          />
        )}
        <View role="radiogroup" aria-label={poll.question} className="gap-2">
          {poll.options.map((option) => (
            <PollOption
              key={option.id}
              option={option}
              totalVoteCount={poll.voteCount}
              isSelected={option.id === selectedOptionId}
              isLeading={leadingOptions.includes(option)}
              onSelect={canVote ? vote.selectOption : undefined}
            />
          ))}
        </View>
        <PollFacts poll={poll} status={status} />
      </ScrollContent>
    </StackScreen>
  );
}
