import { queryOptions, skipToken } from '@tanstack/react-query';

import { listCars, listPasses, listVisitors } from '@/http/generated/api';
import type { CarResponse, PassEntryResponse, PassResponse } from '@/http/generated/api.schemas';
import { PERSISTED, queryClient } from '@/http/queryClient';
import { getServerTime } from '@/stores/useServerClockStore';

import type { ListSource } from './listSync';

function compareNewestFirst(first: { createdAt: string }, second: { createdAt: string }): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

export const ACTIVE_PASSES: ListSource<PassResponse> = {
  queryKey: ['passes', 'synced'],
  fetchPage: (params) => listPasses({ ...params, state: 'active' }),
  isListed: ({ status }) => status === 'active',
  compareItems: compareNewestFirst,
};

export const REGISTERED_CARS: ListSource<CarResponse> = {
  queryKey: ['cars', 'synced'],
  fetchPage: (params) => listCars(params),
  isListed: ({ isRemoved }) => !isRemoved,
  compareItems: compareNewestFirst,
};

export const VISITORS_INSIDE: ListSource<PassEntryResponse> = {
  queryKey: ['passEntries', 'inside'],
  fetchPage: (params) => listVisitors(params),
  isListed: ({ isInside }) => isInside,
  compareItems: (first, second) => Date.parse(first.enteredAt) - Date.parse(second.enteredAt),
};

/** Only written locally, so a stale response cannot reactivate an ended pass. */
export const ENDED_PASSES_QUERY = queryOptions<PassResponse[]>({
  queryKey: ['passes', 'endedOnDevice'],
  queryFn: skipToken,
  meta: PERSISTED,
});

export function isEndedPass(passId: string): boolean {
  return !!queryClient.getQueryData(ENDED_PASSES_QUERY.queryKey)?.some(({ id }) => id === passId);
}

/** Keeps `pass` until its `validTo`. `useGateCopies` observes the query, which persists it. */
export function storeEndedPass(pass: PassResponse): void {
  queryClient.setQueryData(ENDED_PASSES_QUERY.queryKey, (endedPasses = []) => [
    pass,
    ...endedPasses.filter(
      ({ id, validTo }) => id !== pass.id && (!validTo || Date.parse(validTo) > getServerTime()),
    ),
  ]);
}
