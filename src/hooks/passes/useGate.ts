import { skipToken } from '@tanstack/react-query';
import { useMemo } from 'react';

import { parsePassCode } from '@/domain/passes/passSearch';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { hasErrorCode } from '@/http/errors';
import { lookUpPass } from '@/http/generated/api';
import type { PassLookup, PassResponse } from '@/http/generated/api.schemas';
import { useIsOffline } from '@/stores/useConnectionStore';

import { useEndedPasses } from './useEndedPasses';
import { useMatches } from './useMatches';
import { useActivePasses } from './usePasses';

/** The reason that a search or a scan returned no pass. */
export interface MissingPass {
  reason: 'noMatches' | 'noList' | 'checking' | 'unknown' | 'offline' | 'failed';
  retry: () => void;
}

/** The cached list, followed by the passes that this phone knows have ended. */
function useKnownPasses(): PassResponse[] {
  const activePasses = useActivePasses().data;
  const endedPasses = useEndedPasses();
  return useMemo(() => {
    const endedIds = new Set(endedPasses?.map(({ id }) => id));
    const remainingPasses = activePasses?.filter(({ id }) => !endedIds.has(id)) ?? [];
    return remainingPasses.concat(endedPasses ?? []);
  }, [activePasses, endedPasses]);
}

function usePassLookup(lookup: PassLookup | undefined) {
  const isOffline = useIsOffline();
  const { data, error, refetch } = useScreenQuery({
    queryKey: ['passes', 'lookup', lookup],
    queryFn: lookup ? () => lookUpPass(lookup) : skipToken,
    // The lookup is not cached, because the pass's status can change between visitors.
    gcTime: 0,
  });

  function getReason(): MissingPass['reason'] {
    if (hasErrorCode(error, 'pass_not_found')) {
      return 'unknown';
    }
    if (isOffline) {
      return 'offline';
    }
    return error ? 'failed' : 'checking';
  }

  const missingPass: MissingPass = { reason: getReason(), retry: () => void refetch() };
  return { pass: data, missingPass };
}

/** Searches the cached list. If a complete code matches no active pass, calls the lookup API. */
export function usePassSearch(text: string): { passes: PassResponse[]; missingPass: MissingPass } {
  const hasList = !!useActivePasses().data;
  const matches = useMatches(useKnownPasses(), text);
  const code = parsePassCode(text);
  const isListed = matches.some((pass) => pass.code === code && pass.status === 'active');
  const { pass, missingPass } = usePassLookup(code && !isListed ? { code } : undefined);

  return {
    passes: pass ? [pass, ...matches.filter(({ id }) => id !== pass.id)] : matches,
    missingPass: code ? missingPass : { ...missingPass, reason: hasList ? 'noMatches' : 'noList' },
  };
}

export function useScannedPass(token: string | undefined) {
  const listedPass = useKnownPasses().find((pass) => pass.token === token);
  const { pass, missingPass } = usePassLookup(token && !listedPass ? { token } : undefined);
  return { pass: listedPass ?? pass, missingPass };
}
