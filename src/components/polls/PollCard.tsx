import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { ProgressBar } from '@/components/ui/content/ProgressBar';
import { Text } from '@/components/ui/content/Text';
import { getFraction, getPollStatus } from '@/domain/polls/pollResults';
import type { PollResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { formatOutcome, formatTurnout } from './formatPoll';
import { PollBadges } from './PollBadges';

export function PollCard({ poll, now }: { poll: PollResponse; now: number }) {
  const { t } = useTranslation();
  const status = getPollStatus(poll, now);
  return (
    <Card onPress={() => router.push(`/polls/${poll.id}`)} className="gap-3">
      <PollBadges poll={poll} status={status} />
      <Text variant="heading" numberOfLines={4}>
        {poll.question}
      </Text>
      {status === 'draft' ? (
        <Text color="muted" numberOfLines={2}>
          {joinMeta(...poll.options.map((option) => option.label))}
        </Text>
      ) : (
        <View className="gap-2">
          <ProgressBar fraction={getFraction(poll.voteCount, poll.eligibleCount)} color="muted" />
          <Text variant="meta" color="muted">
            {formatTurnout(t, poll)}
          </Text>
        </View>
      )}
      {poll.status === 'closed' && <Text variant="label">{formatOutcome(t, poll)}</Text>}
      {status === 'open' && poll.hasVoted && (
        <Text variant="label" color="success">
          {t(poll.myOptionId ? 'polls.youVoted' : 'polls.houseVoted')}
        </Text>
      )}
      {status === 'open' && poll.canVote && !poll.hasVoted && (
        <Text variant="label" color="accent">
          {t('polls.awaitsVote')}
        </Text>
      )}
    </Card>
  );
}
