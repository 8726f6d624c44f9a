import type { PollOptionResponse, PollResponse, PollStatus } from '@/http/generated/api.schemas';

/** Advances `poll.status` to the timestamp `now`, for a screen that stays open past `closesAt`. */
export function getPollStatus(poll: PollResponse, now: number): PollStatus {
  return poll.status === 'open' && now >= Date.parse(poll.closesAt) ? 'closed' : poll.status;
}

/** Returns the instant at which `poll` closes and the server reveals its results, if it is open. */
export function getPollExpiry(poll: PollResponse): string | undefined {
  return poll.status === 'open' ? poll.closesAt : undefined;
}

/** Returns `count / totalCount`, limited to the range 0 to 1. */
export function getFraction(count: number, totalCount: number): number {
  return totalCount > 0 ? Math.min(count / totalCount, 1) : 0;
}

/** Returns how many more votes `poll` needs for its result to count. */
export function getMissingVoteCount({ quorumCount, voteCount }: PollResponse): number {
  return Math.max((quorumCount ?? 0) - voteCount, 0);
}

/** Returns the options with the most votes: none without visible votes or below the quorum. */
export function listLeadingOptions(poll: PollResponse): PollOptionResponse[] {
  const options = getMissingVoteCount(poll) > 0 ? [] : poll.options;
  const highestCount = Math.max(...options.map((option) => option.voteCount ?? 0));
  return highestCount > 0 ? options.filter((option) => option.voteCount === highestCount) : [];
}
