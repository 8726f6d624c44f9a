import { useMutation } from '@tanstack/react-query';

import type { Resource } from '@/constants/resources';
import { invalidateResources } from '@/http/queryClient';
import { showErrorToast } from '@/services/i18n';
import { showToast } from '@/stores/useToastStore';

interface ApiMutationOptions<Result, Variables> {
  mutationFn: (variables: Variables) => Promise<Result>;
  /** Refetched after a failure too, since an error response often means that the cached data is stale. */
  invalidates: Resource[];
  successMessage?: string;
  /** Leaves errors to the caller, for a background write or a screen that shows them itself. */
  isSilent?: boolean;
  onSuccess?: (result: Result, variables: Variables) => void;
}

/** A write from a button or menu; a failure shows a toast. Forms use useApiForm instead. */
export function useApiMutation<Result, Variables = void>({
  mutationFn,
  invalidates,
  successMessage,
  isSilent,
  onSuccess,
}: ApiMutationOptions<Result, Variables>) {
  return useMutation({
    mutationFn: (variables: Variables) => mutationFn(variables),
    onSuccess: (result, variables) => {
      if (successMessage) {
        showToast(successMessage);
      }
      onSuccess?.(result, variables);
    },
    onError: (error) => {
      if (!isSilent) {
        showErrorToast(error);
      }
    },
    onSettled: () => void invalidateResources(invalidates),
  });
}
