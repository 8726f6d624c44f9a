import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { assignOwner, listMembers, removeMember } from '@/http/generated/api';
import { fetchAllItems } from '@/http/pagination';
import { invalidateResources } from '@/http/queryClient';

/** Selects one household or the town's staff, in the lists of members and of invites. */
export type MemberFilter = { houseId: string } | { isStaff: true };

export function useMembers(filter: MemberFilter) {
  return useScreenQuery({
    queryKey: ['members', 'all', filter],
    queryFn: () => fetchAllItems((page) => listMembers({ ...page, ...filter })),
  });
}

export function refreshMembership(): Promise<void> {
  return invalidateResources(['members', 'invites', 'houses', 'audit']);
}

export function useRemoveMember() {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (memberId: string) => removeMember(memberId),
    invalidates: ['members', 'invites', 'houses', 'home'],
    successMessage: t('households.members.removed'),
  });
}

export function useAssignOwner() {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (memberId: string) => assignOwner(memberId),
    invalidates: ['members', 'invites', 'houses', 'profile', 'polls'],
    successMessage: t('households.members.ownerChanged'),
  });
}
