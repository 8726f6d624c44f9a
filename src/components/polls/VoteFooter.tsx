import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Text } from '@/components/ui/content/Text';
import type { Vote } from '@/hooks/polls/useVote';
import type { PollResponse } from '@/http/generated/api.schemas';

export function VoteFooter({ poll, vote }: { poll: PollResponse; vote: Vote }) {
  const { t } = useTranslation();

  if (poll.canVote && vote.isSaved) {
    return (
      <Button
        label={t('polls.changeVote')}
        variant="outline"
        requiresNetwork
        onPress={() => vote.selectOption(null)}
      />
    );
  }

  const replacesHouseVote = poll.hasVoted && !poll.myOptionId;
  return (
    <>
      {(!poll.canVote || replacesHouseVote) && (
        <Text variant="meta" color="muted" className="text-center">
          {t(poll.canVote ? 'polls.replacesVote' : 'polls.ownerOnly')}
        </Text>
      )}
      <Button
        label={t(poll.myOptionId ? 'polls.saveVote' : 'polls.vote')}
        requiresNetwork
        isDisabled={!poll.canVote || !vote.selectedOptionId}
        isLoading={vote.isSubmitting}
        onPress={vote.submitVote}
      />
    </>
  );
}
