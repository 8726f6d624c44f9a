import { readFileSync } from 'node:fs';

import { test as base, expect, type Page } from '@playwright/test';

import { Phone, type TestFile } from './Phone';
import { createTown, type Login, type Town, type TownOptions } from './town';

interface Fixtures {
  townOptions: TownOptions;
  town: Town;
  /** Starts the app on a new phone at `path`, signed in as `login`, or signed out for null. */
  openApp: (
    login: Login | null,
    path?: string,
    setUpPage?: (page: Page) => Promise<void>,
  ) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  townOptions: [{ language: 'en' }, { option: true }],

  town: async ({ request, townOptions }, provide) => {
    await provide(await createTown(request, townOptions));
  },

  openApp: async ({ browser, town }, provide) => {
    const phones: Phone[] = [];
    await provide(async (login, path = '/', setUpPage) => {
      const phone = await Phone.create(await (await browser.newContext()).newPage());
      phones.push(phone);
      await setUpPage?.(phone.page);
      await phone.page.goto(login ? `${path}#token=${town.logins[login].token}` : path);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },
});

export function createPhoto(name: string): TestFile {
  return { name, mimeType: 'image/png', buffer: readFileSync('assets/icon.png') };
}

export { expect };
