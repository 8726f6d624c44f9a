import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { castVote } from '@/http/generated/api';
import type { PollResponse } from '@/http/generated/api.schemas';
import { cacheDetail } from '@/http/queryClient';

export type Vote = ReturnType<typeof useVote>;

/** The user's selection in `poll`. It is `myOptionId` until they select another or clear it. */
export function useVote(poll: PollResponse) {
  const { t } = useTranslation();
  const [unsavedSelection, setUnsavedSelection] = useState<{ optionId: string | null }>();
  const selectedOptionId = unsavedSelection ? unsavedSelection.optionId : poll.myOptionId;
  const mutation = useApiMutation({
    mutationFn: (optionId: string) => castVote(poll.id, { optionId }),
    invalidates: ['polls', 'home'],
    successMessage: t('polls.voted'),
    onSuccess: (updatedPoll) => {
      cacheDetail('polls', updatedPoll);
      setUnsavedSelection(undefined);
    },
  });

  return {
    selectedOptionId,
    isSaved: selectedOptionId !== null && selectedOptionId === poll.myOptionId,
    isSubmitting: mutation.isPending,
    selectOption: (optionId: string | null) => setUnsavedSelection({ optionId }),
    submitVote: () => {
      if (selectedOptionId) {
        mutation.mutate(selectedOptionId);
      }
    },
  };
}
