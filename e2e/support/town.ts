import { type APIRequestContext, expect } from '@playwright/test';

import { API_URL, STAND_IN_URL } from './stack';

export type Login =
  | 'twohouses'
  | 'liveinguard'
  | 'twotowns'
  | 'owner'
  | 'resident'
  | 'neighbour'
  | 'manager'
  | 'guard'
  | 'accountant'
  | 'technician';

export interface TownOptions {
  language: 'uk' | 'en';
  /** The modules of dev/server/seed to run; by default all of them. */
  features?: string[];
}

interface SeededTown {
  id: string;
  emailDomain: string;
  houseIds: Record<string, string>;
  logins: Record<Login, { id: string; email: string; token: string }>;
}

/** One test's sample town, with an API client for each test login. */
export type Town = Awaited<ReturnType<typeof createTown>>;

export async function readSignInCode(request: APIRequestContext, email: string): Promise<string> {
  async function findCode(): Promise<string> {
    const response = await request.get(`${STAND_IN_URL}/mail/messages`, { params: { to: email } });
    const [message]: { text: string }[] = await response.json();
    return message?.text.match(/\d{6}/)?.[0] ?? '';
  }
  await expect.poll(findCode).toHaveLength(6);
  return findCode();
}

export async function createTown(request: APIRequestContext, options: TownOptions) {
  await expect(async () => expect(await request.get(`${API_URL}/health`)).toBeOK()).toPass();
  await expect(() => request.get(STAND_IN_URL)).toPass();
  const seedResponse = await request.post(`${STAND_IN_URL}/console/towns`, {
    data: options,
    timeout: 60_000,
  });
  await expect(seedResponse).toBeOK();
  const town: SeededTown = await seedResponse.json();

  /** Returns the raw response, for a test that expects a refusal. */
  function sendRequest(login: Login, method: string, path: string, data?: object) {
    const headers = { Authorization: `Bearer ${town.logins[login].token}` };
    return request.fetch(API_URL + path, { method, headers, data });
  }

  async function callApi<Result = { id: string }>(
    login: Login,
    method: string,
    path: string,
    data?: object,
  ): Promise<Result> {
    const response = await sendRequest(login, method, path, data);
    await expect(response).toBeOK();
    return JSON.parse((await response.text()) || 'null');
  }

  async function listItems<Item = { id: string }>(login: Login, path: string): Promise<Item[]> {
    return (await callApi<{ items: Item[] }>(login, 'GET', path)).items;
  }

  return { ...town, sendRequest, callApi, listItems };
}
