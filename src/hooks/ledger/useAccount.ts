import { useLocalSearchParams } from 'expo-router';

import type { AccountRef } from '@/domain/bills/billRules';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useUser } from '@/hooks/useSession';
import { getHouseAccount, getStatement } from '@/http/generated/api';
import type { GetStatementParams } from '@/http/generated/api.schemas';

/** The account that the route names, by default the user's own. */
export function useAccountRef(): AccountRef {
  const { houseId, householdId } = useLocalSearchParams<{
    houseId?: string;
    householdId?: string;
  }>();
  const user = useUser();
  // Encoded so that a crafted link cannot alter an API path.
  return { houseId: encodeURIComponent(houseId ?? user.houseId ?? ''), householdId };
}

export function useHouseAccount({ houseId, householdId }: AccountRef) {
  return useScreenQuery({
    queryKey: ['bills', 'account', { houseId, householdId }],
    queryFn: () => getHouseAccount(houseId, { householdId }),
  });
}

export function useStatement(houseId: string, params: GetStatementParams) {
  return useScreenQuery({
    queryKey: ['bills', 'statement', { houseId, ...params }],
    queryFn: () => getStatement(houseId, params),
    select: (statement) => ({
      ...statement,
      entries: statement.entries
        .map((entry) => ({ ...entry, id: `${entry.type}:${entry.recordId}` }))
        .reverse(),
    }),
  });
}
