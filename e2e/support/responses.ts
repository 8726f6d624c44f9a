import type { Page } from '@playwright/test';

import { API_URL } from './stack';

/** Gives `GET /home` a shape that Home cannot render. */
export async function replaceHomeResponse(page: Page): Promise<void> {
  await page.route(`${API_URL}/home`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), outages: 1 } });
  });
}

/** Answers as a server does whose MINIMUM_APP_VERSION is above the app's version. */
export async function requireAppUpdate(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, async (route) => {
    const response = await route.fetch().catch(() => undefined);
    const headers = { ...response?.headers(), 'app-update-required': 'true' };
    await route.fulfill({ response, headers }).catch(() => undefined);
  });
}
