import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { MembershipSummary } from '@/domain/accounts/memberships';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import { useSessionManager, useUser } from '@/hooks/useSession';
import { getMembershipOptions } from '@/http/client';
import { addMembership, leaveMembership } from '@/http/generated/api';
import { addMembershipBody } from '@/http/generated/validation';
import { ACCOUNT_SCOPED } from '@/http/queryClient';
import { showErrorToast } from '@/services/i18n';
import {
  fetchMemberships,
  formatMembership,
  MEMBERSHIPS_QUERY,
  updateCachedMemberships,
} from '@/services/memberships';
import { goBack } from '@/services/navigation';
import { isSelectedMembership } from '@/stores/useSessionStore';
import { showToast } from '@/stores/useToastStore';

export interface MembershipActivity {
  unreadCount: number;
  unsentCount: number;
}

/** SessionManager keeps this query current. */
export function useMembershipsQuery() {
  return useQuery({ ...MEMBERSHIPS_QUERY, refetchOnMount: false });
}

/** Oldest first. Until the phone has loaded the list, it has only the selected membership. */
export function useMemberships(): MembershipSummary[] {
  const user = useUser();
  return useMembershipsQuery().data ?? [user];
}

export function useHasSeveralMemberships(): boolean {
  return useMemberships().length > 1;
}

/** Returns a function that tells what waits in a membership. */
export function useMembershipActivity(): (membershipId: string) => MembershipActivity {
  const queueItems = useStore(useOfflineQueue().store, (state) => state.items);
  const storedMemberships = useMembershipsQuery().data;
  // A query of its own, so that a notification makes only a phone with a switcher refetch the list.
  const { data = storedMemberships } = useQuery({
    queryKey: ['notifications', 'byMembership'],
    queryFn: fetchMemberships,
    meta: ACCOUNT_SCOPED,
  });
  return (membershipId) => ({
    unreadCount: data?.find(({ id }) => id === membershipId)?.unreadNotificationCount ?? 0,
    unsentCount: queueItems.filter((item) => item.membershipId === membershipId).length,
  });
}

/** Redeems an invite and switches to the membership that it gives. */
export function useAddMembershipForm(inviteCode: string) {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  return useApiForm({
    schema: addMembershipBody,
    defaultValues: { inviteCode },
    submit: async (values) => {
      const membership = await addMembership(
        { inviteCode: values.inviteCode },
        getMembershipOptions(null),
      );
      await updateCachedMemberships((memberships) =>
        memberships.some(({ id }) => id === membership.id)
          ? memberships
          : [...memberships, membership],
      );
      return membership;
    },
    onSuccess: (membership) => {
      showToast(t('accounts.memberships.added', { name: formatMembership(membership) }));
      if (isSelectedMembership(membership.id)) {
        goBack();
      } else {
        sessionManager.selectMembership(membership.id).catch(showErrorToast);
      }
    },
  });
}

export function useLeaveMembership(membershipId: string) {
  return useApiMutation({
    mutationFn: async () => {
      await leaveMembership(membershipId, getMembershipOptions(null));
      await updateCachedMemberships((memberships) =>
        memberships.filter(({ id }) => id !== membershipId),
      );
    },
    invalidates: ['profile'],
  });
}
