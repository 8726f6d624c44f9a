import { QueryObserver, queryOptions } from '@tanstack/react-query';

import type { MembershipSummary } from '@/domain/accounts/memberships';
import { getMembershipOptions } from '@/http/client';
import { listMemberships } from '@/http/generated/api';
import type { MembershipResponse } from '@/http/generated/api.schemas';
import { fetchAllItems } from '@/http/pagination';
import { ACCOUNT_SCOPED, MEMBERSHIPS_QUERY_KEY, PERSISTED, queryClient } from '@/http/queryClient';
import { joinMeta } from '@/utils/text';

import { i18n } from './i18n';

/** Names no membership, so that it still succeeds after the selected one has ended. */
export function fetchMemberships(): Promise<MembershipResponse[]> {
  return fetchAllItems((page) => listMemberships(page, getMembershipOptions(null)));
}

export const MEMBERSHIPS_QUERY = queryOptions({
  queryKey: MEMBERSHIPS_QUERY_KEY,
  queryFn: fetchMemberships,
  meta: { ...PERSISTED, ...ACCOUNT_SCOPED },
});

export function getCachedMemberships(): MembershipResponse[] {
  return queryClient.getQueryData(MEMBERSHIPS_QUERY.queryKey) ?? [];
}

/** Changes the cached list after the user's own write, which a running refetch may predate. */
export async function updateCachedMemberships(
  update: (memberships: MembershipResponse[]) => MembershipResponse[],
): Promise<void> {
  await queryClient.cancelQueries(MEMBERSHIPS_QUERY);
  queryClient.setQueryData(MEMBERSHIPS_QUERY.queryKey, (cached) => cached && update(cached));
}

/** Keeps the list current and reports each new version of it. Returns a function that stops. */
export function watchMemberships(
  onChange: (memberships: MembershipResponse[]) => void,
): () => void {
  const observer = new QueryObserver(queryClient, MEMBERSHIPS_QUERY);
  let { dataUpdatedAt: reportedAt } = observer.getCurrentResult();
  let reportedData = observer.getCurrentResult().data;
  return observer.subscribe(({ data, dataUpdatedAt }) => {
    if (data && (dataUpdatedAt !== reportedAt || data !== reportedData)) {
      [reportedAt, reportedData] = [dataUpdatedAt, data];
      onChange(data);
    }
  });
}

/** The house, or else the staff role. */
export function formatMembershipTitle({ houseNumber, role }: MembershipSummary): string {
  return houseNumber
    ? i18n.t('common.house', { number: houseNumber })
    : i18n.t(`common.roles.${role}`);
}

export function formatMembership(membership: MembershipSummary): string {
  return joinMeta(formatMembershipTitle(membership), membership.townName);
}
