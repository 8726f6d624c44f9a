import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './e2e/support/stack';

function findChromium(): string {
  try {
    const command =
      'command -v chromium || command -v chromium-browser || command -v google-chrome';
    return (
      process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command], { encoding: 'utf8' }).trim()
    );
  } catch {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from Kyiv, so that a time shown in the phone's timezone fails its test.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'tsx e2e/support/startStack.ts',
    url: PREVIEW_URL,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
  },
});
