import { readFile } from 'node:fs/promises';

import { type APIRequestContext, type Browser, expect } from '@playwright/test';

import { Phone } from './Phone';
import { API_URL, E2E_STACK } from './stack';
import { buildEnvironment, runPython } from '../../dev/stack';

interface EmptyTown {
  townId: string;
  managerInviteCode: string;
}

export function runTownsCommand(...commandArguments: string[]): string {
  return runPython(buildEnvironment(E2E_STACK), 'flask', 'towns', ...commandArguments);
}

/** Creates a town as the operator does, without sample data. */
export async function createEmptyTown(request: APIRequestContext): Promise<EmptyTown> {
  await expect(async () => expect(await request.get(`${API_URL}/health`)).toBeOK()).toPass();
  return JSON.parse(
    runTownsCommand('create', '--name', 'Lisova Halyna', '--timezone', 'Europe/Kyiv'),
  );
}

export async function openInviteLink(browser: Browser, code: string): Promise<Phone> {
  const phone = await Phone.create(await browser.newPage());
  await phone.page.goto(`/join?code=${encodeURIComponent(code)}`);
  return phone;
}

/** Shares the invite sheet, which the preview saves as HTML, and returns the code of one slip. */
export async function readSlipCode(manager: Phone, address: string): Promise<string> {
  const download = await manager.shareFile('Create and share PDF');
  const html = await readFile(await download.path(), 'utf8');
  return new RegExp(`>House ${address}<.*?class="code">(.*?)<`, 's').exec(html)?.[1] ?? '';
}
