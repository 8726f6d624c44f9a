import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import Constants from 'expo-constants';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import { useAppVersionStore } from '@/stores/useAppVersionStore';
import { setServerReachable } from '@/stores/useConnectionStore';
import { usePreferencesStore } from '@/stores/usePreferencesStore';
import { useSessionStore } from '@/stores/useSessionStore';

import { replaceUnknownEnumValues } from './enums';
import { ApiError, NetworkError } from './errors';
import type { ErrorResponse } from './generated/api.schemas';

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

export function getRequestHeaders(): Record<string, string> {
  const token = getToken();
  return {
    'Accept-Language': usePreferencesStore.getState().language,
    'App-Version': Constants.expoConfig?.version ?? '',
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

export function getApiUrl(path: string, params?: object): string {
  return httpClient.getUri({ url: path, params });
}

/** Android reports a timeout as a network error, so this also compares `elapsedMs`. */
function isTimeout({ code, config }: AxiosError, elapsedMs: number): boolean {
  return code === 'ETIMEDOUT' || elapsedMs >= (config?.timeout ?? REQUEST_TIMEOUT_MS);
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
  if (response.status === 401 && getToken()) {
    useSessionStore.setState({ isRejected: true });
  }
  const body = response.data;
  return new ApiError(response.status, body?.code ?? 'unknown', body?.message, body?.fields ?? {});
}

/** The transport of the generated client. Throws ApiError or NetworkError. */
export async function sendRequest<Result>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Result> {
  const token = getToken();
  const startedAt = Date.now();
  const [outcome] = await Promise.allSettled([
    httpClient.request<Result>({
      ...config,
      ...options,
      headers: { ...getRequestHeaders(), ...config.headers, ...options?.headers },
    }),
  ]);
  // Discards the response if the session changed while the request was in flight.
  if (token !== getToken()) {
    throw new NetworkError('session_changed');
  }
  if (outcome.status === 'rejected') {
    throw axios.isAxiosError(outcome.reason)
      ? convertError(outcome.reason, Date.now() - startedAt)
      : outcome.reason;
  }
  setServerReachable(true);
  const { headers } = outcome.value;
  useAppVersionStore.setState({ isUpdateRequired: headers['app-update-required'] === 'true' });
  const data = replaceUnknownEnumValues(`${config.method} ${config.url}`, outcome.value.data);
  if (data && headers['idempotent-replayed'] === 'true') {
    replayedResponses.add(data);
  }
  return data;
}
