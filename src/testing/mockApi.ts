import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/http/client';

import type { DeepPartial, RouteResponse } from './routeTypes';

export interface ApiCall {
  body: Record<string, unknown>;
  params: Record<string, unknown>;
  token?: string;
  membershipId?: string;
}

class ErrorReply {
  constructor(
    readonly status: number,
    readonly body: object,
  ) {}
}

class ReplayReply<Body> {
  constructor(readonly record: Body) {}
}

/** A reply that never arrives, because the network is down. */
export const NETWORK_FAILURE = Symbol('network failure');

type Reply<Body> = Body | ReplayReply<Body> | ErrorReply | typeof NETWORK_FAILURE;
type Handler<Body> = Reply<Body> | ((call: ApiCall) => Reply<Body> | Promise<Reply<Body>>);

/** A reply may omit the fields that its test does not read. A key of type `string` is unchecked. */
type Handlers<Routes extends string> = {
  [Route in Routes]: string extends Route
    ? Handler<object | null>
    : Handler<MockBody<RouteResponse<Route>>>;
};
type MockBody<Response> = unknown extends Response ? object | null : DeepPartial<Response>;

let handlers: Record<string, Handler<object | null>> = {};
let calls: Record<string, ApiCall[]> = {};

export function createErrorReply(status: number, code: string, message: string, fields?: object) {
  return new ErrorReply(status, { code, message, fields });
}

/** The reply to a repeated `clientId`: the `record` that an earlier attempt saved. */
export function createReplayReply<Body>(record: Body) {
  return new ReplayReply(record);
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

/** Adds or replaces replies, keyed as `GET /posts`. A route without one responds with 501. */
export function mockApi<Routes extends string>(newHandlers: Handlers<Routes>) {
  Object.assign(handlers, newHandlers);
}

export function listCalls(route: string): ApiCall[] {
  return calls[route] ?? [];
}

async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const route = `${config.method?.toUpperCase()} ${config.url}`;
  const call: ApiCall = {
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    params: config.params ?? {},
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    membershipId: config.headers['Membership-Id']?.toString(),
  };
  (calls[route] ??= []).push(call);
  const handler =
    route in handlers
      ? handlers[route]
      : createErrorReply(501, 'not_mocked', `${route} is not mocked`);
  const reply = typeof handler === 'function' ? await handler(call) : handler;

  if (reply === NETWORK_FAILURE) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const response = { status: 200, statusText: '', headers: {}, config, data: reply };
  if (reply instanceof ErrorReply) {
    throw new AxiosError('Request failed', undefined, config, null, {
      ...response,
      status: reply.status,
      data: reply.body,
    });
  }
  if (reply instanceof ReplayReply) {
    return { ...response, headers: { 'idempotent-replayed': 'true' }, data: reply.record };
  }
  return response;
}

export function resetApi() {
  handlers = {};
  calls = {};
  httpClient.defaults.adapter = handleRequest;
}
