import type { TFunction } from 'i18next';

import { getMissingVoteCount, listLeadingOptions } from '@/domain/polls/pollResults';
import type { PollResponse } from '@/http/generated/api.schemas';
import type { TownCalendar } from '@/utils/dates';

/** `3 days left` in calendar days, or `until 21:00` on the day of `closesAt`. */
export function formatTimeLeft(
  t: TFunction,
  calendar: TownCalendar,
  { closesAt }: PollResponse,
): string {
  const today = calendar.getMoment().startOf('day');
  const dayCount = calendar.getMoment(closesAt).startOf('day').diff(today, 'days');
  return dayCount > 0
    ? t('polls.daysLeft', { count: dayCount })
    : t('polls.until', { time: calendar.formatTime(closesAt) });
}

export function formatTurnout(t: TFunction, poll: PollResponse): string {
  return t(poll.perHouse ? 'polls.turnout.houses' : 'polls.turnout.residents', {
    voteCount: poll.voteCount,
    count: poll.eligibleCount,
  });
}

/** The winner, a tie, no quorum or no votes, for a `poll` whose status is `closed`. */
export function formatOutcome(t: TFunction, poll: PollResponse): string {
  if (getMissingVoteCount(poll) > 0) {
    return t('polls.results.noQuorum');
  }
  const [winner, tiedOption] = listLeadingOptions(poll);
  if (!winner) {
    return t('polls.results.noVotes');
  }
  return tiedOption ? t('polls.results.tie') : t('polls.results.winner', { label: winner.label });
}
