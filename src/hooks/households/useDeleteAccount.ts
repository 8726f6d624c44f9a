import { useApiMutation } from '@/hooks/useApiMutation';
import { useSessionManager } from '@/hooks/useSession';
import { hasErrorCode } from '@/http/errors';
import { deleteAccount } from '@/http/generated/api';
import { i18n } from '@/services/i18n';
import { showToast } from '@/stores/useToastStore';

/** The screen on which the user resolves each 409 of `DELETE /me`. */
const RESOLUTION_PATHS = { owner_has_members: '/household', last_manager: '/staff' };

export function getResolutionPath(error: unknown): string | undefined {
  return Object.entries(RESOLUTION_PATHS).find(([code]) => hasErrorCode(error, code))?.[1];
}

export function useDeleteAccount() {
  const sessionManager = useSessionManager();
  return useApiMutation({
    mutationFn: async () => {
      await deleteAccount();
      await sessionManager.endSession();
      showToast(i18n.t('households.deleteAccount.done'));
    },
    invalidates: [],
    isSilent: true,
  });
}
