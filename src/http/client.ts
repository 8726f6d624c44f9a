import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import Constants from 'expo-constants';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { useAppVersionStore } from '@/stores/useAppVersionStore';
import { setServerReachable } from '@/stores/useConnectionStore';
import { usePreferencesStore } from '@/stores/usePreferencesStore';
import { recordServerTime } from '@/stores/useServerClockStore';
import { useSessionStore } from '@/stores/useSessionStore';

import { replaceUnknownEnumValues } from './enums';
import { ApiError, NetworkError } from './errors';
import type { ErrorResponse } from './generated/api.schemas';
import { MEMBERSHIPS_QUERY_KEY, queryClient } from './queryClient';

const MEMBERSHIP_HEADER = 'Membership-Id';

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

const replayedResponses = new WeakSet<object>();

/** True if `result` is the record of an earlier request with the same `clientId`. */
export function isReplayedResponse(result: unknown): boolean {
  return typeof result === 'object' && result !== null && replayedResponses.has(result);
}

function getToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

/**
 * The options of a request that acts as `membershipId`, whichever membership is selected.
 * Null sends no membership, for a route about the whole account.
 */
export function getMembershipOptions(membershipId: string | null): AxiosRequestConfig {
  return { headers: { [MEMBERSHIP_HEADER]: membershipId } };
}

export function getRequestHeaders(): Record<string, string> {
  const { session } = useSessionStore.getState();
  return {
    'Accept-Language': usePreferencesStore.getState().language,
    'App-Version': Constants.expoConfig?.version ?? '',
    ...(session && {
      Authorization: `Bearer ${session.token}`,
      [MEMBERSHIP_HEADER]: session.userId,
    }),
  };
}

export function getApiUrl(path: string, params?: object): string {
  return httpClient.getUri({ url: path, params });
}

/** Android reports a timeout as a network error, so this also compares `elapsedMs`. */
function isTimeout({ code, config }: AxiosError, elapsedMs: number): boolean {
  return code === 'ETIMEDOUT' || elapsedMs >= (config?.timeout ?? REQUEST_TIMEOUT_MS);
}

function handleLostAccess({ status, code, userMessage }: ApiError): void {
  if (status === 401 && getToken()) {
    const accessEndedMessage = code === 'no_memberships' ? (userMessage ?? null) : null;
    useSessionStore.setState({ isRejected: true, accessEndedMessage });
  } else if (code === 'membership_ended') {
    void queryClient.invalidateQueries(
      { queryKey: MEMBERSHIPS_QUERY_KEY },
      { cancelRefetch: false },
    );
  }
}

function convertError(error: AxiosError<Partial<ErrorResponse> | null>, elapsedMs: number): Error {
  const { response, code } = error;
  // An abort comes from this phone, so it says nothing about the server's reachability.
  if (code === 'ERR_CANCELED' || code === 'ECONNABORTED') {
    return new NetworkError('aborted');
  }
  if (!response) {
    const reason = isTimeout(error, elapsedMs) ? 'timeout' : 'unreachable';
    setServerReachable(reason === 'timeout');
    return new NetworkError(reason);
  }
  setServerReachable(true);
  const body = response.data;
  const apiError = new ApiError(
    response.status,
    body?.code ?? 'unknown',
    body?.message,
    body?.fields ?? {},
  );
  handleLostAccess(apiError);
  return apiError;
}

/** The transport of the generated client. Throws ApiError or NetworkError. */
export async function sendRequest<Result>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Result> {
  const { session } = useSessionStore.getState();
  const followsSelection = options?.headers?.[MEMBERSHIP_HEADER] === undefined;
  const startedAt = Date.now();
  const [outcome] = await Promise.allSettled([
    httpClient.request<Result>({
      ...config,
      ...options,
      headers: { ...getRequestHeaders(), ...config.headers, ...options?.headers },
    }),
  ]);
  // Discards a response that would reach the cache of another account or membership.
  const currentSession = useSessionStore.getState().session;
  if (
    session?.token !== currentSession?.token ||
    (followsSelection && session?.userId !== currentSession?.userId)
  ) {
    throw new NetworkError('session_changed');
  }
  if (outcome.status === 'rejected') {
    throw axios.isAxiosError(outcome.reason)
      ? convertError(outcome.reason, Date.now() - startedAt)
      : outcome.reason;
  }
  setServerReachable(true);
  const { headers } = outcome.value;
  recordServerTime(headers.date, Date.now() - startedAt);
  useAppVersionStore.setState({ isUpdateRequired: headers['app-update-required'] === 'true' });
  const data = replaceUnknownEnumValues(`${config.method} ${config.url}`, outcome.value.data);
  if (data && headers['idempotent-replayed'] === 'true') {
    replayedResponses.add(data);
  }
  return data;
}
