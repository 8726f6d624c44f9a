import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getPollExpiry } from '@/domain/polls/pollResults';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCalendar } from '@/hooks/useCalendar';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  createPoll,
  deletePoll,
  getPoll,
  listPolls,
  updatePoll,
  updatePollStatus,
} from '@/http/generated/api';
import type {
  PollResponse,
  PollStatus,
  PollStatusUpdateStatus,
} from '@/http/generated/api.schemas';
import { createPollBody } from '@/http/generated/validation';
import { cacheDetail, getInitialItemOptions } from '@/http/queryClient';
import { goBack } from '@/services/navigation';
import { showToast } from '@/stores/useToastStore';

const DEFAULT_DURATION_DAYS = 7;
const CLOSING_TIME_SCHEMA = createPollBody.pick({ closesAt: true });

export type PollForm = ReturnType<typeof usePollForm>;

export function usePolls(status: PollStatus) {
  return usePagedQuery({
    queryKey: ['polls', 'list', { status }],
    fetchPage: (page) => listPolls({ ...page, status }),
    getExpiry: getPollExpiry,
  });
}

export function usePoll(pollId: string) {
  return useScreenQuery({
    queryKey: ['polls', 'detail', pollId],
    queryFn: () => getPoll(pollId),
    listExpiries: (poll) => [getPollExpiry(poll)],
    ...getInitialItemOptions<PollResponse>('polls', pollId),
  });
}

/** Edits `draft`, or creates a draft and opens its screen, where the manager can publish it. */
export function usePollForm(draft?: PollResponse) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const closingDay = calendar.addDays(calendar.getDay(), DEFAULT_DURATION_DAYS);
  return useApiForm({
    schema: createPollBody,
    defaultValues: {
      question: draft?.question ?? '',
      options: draft?.options.map(({ label }) => ({ label })) ?? [{ label: '' }, { label: '' }],
      perHouse: draft?.perHouse ?? false,
      liveResults: draft?.liveResults ?? false,
      quorumPercent: draft?.quorumPercent ?? null,
      closesAt: draft?.closesAt ?? calendar.getInstant(closingDay, '21:00'),
    },
    submit: (values, changes) => (draft ? updatePoll(draft.id, changes) : createPoll(values)),
    invalidates: ['polls'],
    successMessage: t('common.saved'),
    onSuccess: (poll) => {
      cacheDetail('polls', poll);
      if (draft) {
        goBack();
      } else {
        router.replace(`/polls/${poll.id}`);
      }
    },
  });
}

export function useClosingTimeForm(poll: PollResponse, onSuccess: () => void) {
  const { t } = useTranslation();
  return useApiForm({
    schema: CLOSING_TIME_SCHEMA,
    defaultValues: { closesAt: poll.closesAt },
    submit: (_values, changes) => updatePoll(poll.id, changes),
    invalidates: ['polls', 'home'],
    successMessage: t('common.saved'),
    onSuccess,
  });
}

export function useUpdatePollStatus(pollId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (status: PollStatusUpdateStatus) => updatePollStatus(pollId, { status }),
    invalidates: ['polls', 'home'],
    onSuccess: (poll, status) => {
      cacheDetail('polls', poll);
      showToast(t(status === 'open' ? 'polls.open.done' : 'polls.close.done'));
    },
  });
}

export function useDeletePoll(pollId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => deletePoll(pollId),
    invalidates: ['polls'],
    successMessage: t('polls.delete.done'),
    onSuccess: goBack,
  });
}
