import AxeBuilder from '@axe-core/playwright';
import type { Page, Route } from '@playwright/test';

import { expect, test } from './fixtures';
import type { Phone } from './Phone';
import { API_URL } from './stack';
import type { Login, Town } from './town';
import { en } from '../../src/locales/en';
import { uk } from '../../src/locales/uk';

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };
const LONG_WORDS = ' Найдовшеслововцьомумістечку та ще кілька слів про все на світі';
const LENGTHENED_FIELD = /(name|title|question|label|place)$/i;

const VARIANTS = {
  light: { language: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  dark: { language: 'uk', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  // Also lengthens every name and title that the API returns.
  narrow: { language: 'uk', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  // Also sets the phone's text size to LARGE_FONT_SCALE.
  large: { language: 'uk', colorScheme: 'light', viewport: { width: 390, height: 844 } },
} as const;
const DEFAULT_VARIANT_NAMES = ['light', 'dark', 'narrow'] as const;
const LARGE_FONT_SCALE = 2;
const IS_LARGE_TEXT_RUN = !!process.env.LARGE_TEXT;

type State = 'loading' | 'error' | 'offline' | 'empty';

export interface SceneContext {
  phone: Phone;
  town: Town;
  /** The app's texts in the language of the variant. */
  texts: typeof en;
}

export interface Scene {
  name: string;
  login: Login | null;
  path: string | ((town: Town) => string | Promise<string>);
  /** Runs the interactions that precede the screenshot. It is skipped for `states`. */
  prepare?: (context: SceneContext) => Promise<void>;
  /** Captured besides the filled screen. `empty` opens a town without sample records. */
  states?: State[];
}

/** Returns a `path` that opens the first record of the list at `listPath`. */
export function openFirstItem(login: Login, listPath: string, buildPath: (id: string) => string) {
  return async (town: Town): Promise<string> => {
    const [item] = await town.listItems(login, listPath);
    return buildPath(String(item?.id));
  };
}

async function lengthenTexts(route: Route): Promise<void> {
  const response = await route.fetch();
  if (!response.headers()['content-type']?.includes('json')) {
    return route.fulfill({ response });
  }
  const json = JSON.parse(await response.text(), (key, value) =>
    typeof value === 'string' && LENGTHENED_FIELD.test(key) ? value + LONG_WORDS : value,
  );
  return route.fulfill({ response, json });
}

const API_HANDLERS: Record<string, ((route: Route) => Promise<void> | void) | undefined> = {
  narrow: (route) => lengthenTexts(route).catch(() => undefined),
  loading: () => undefined,
  error: (route) =>
    route.fulfill({ status: 503, json: {}, headers: { 'access-control-allow-origin': '*' } }),
};

async function setUpPage(page: Page, variantOrState: string): Promise<void> {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  if (variantOrState === 'large') {
    await page.addInitScript(`localStorage.fontScale = ${LARGE_FONT_SCALE}`);
  }
  const apiHandler = API_HANDLERS[variantOrState];
  if (apiHandler) {
    // The test login needs `/me` in every state.
    const isHandled = ({ origin, pathname }: URL) =>
      origin === API_URL && (pathname !== '/me' || variantOrState === 'narrow');
    await page.route(isHandled, apiHandler);
  }
}

async function waitUntilLoaded({ phone, texts }: SceneContext): Promise<void> {
  await expect(phone.page.getByRole('progressbar', { name: texts.common.loading })).toHaveCount(0);
  // Lets images decode and transitions end.
  await phone.page.waitForTimeout(600);
}

async function findSeriousViolations({ page }: Phone): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    // A phone scrolls by touch, so its lists need no keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

function defineScreenshot(
  feature: string,
  scene: Scene,
  variantName: keyof typeof VARIANTS,
  state?: State,
): void {
  const { language, colorScheme, viewport } = VARIANTS[variantName];
  const name = [scene.name, state ?? variantName].join('.');

  test.describe(() => {
    test.use({
      colorScheme,
      viewport,
      locale: language,
      townOptions: { language, features: state === 'empty' ? [] : undefined },
    });

    test(name, async ({ openApp, town }) => {
      const path = typeof scene.path === 'string' ? scene.path : await scene.path(town);
      const phone = await openApp(scene.login, path, (page) =>
        setUpPage(page, state ?? variantName),
      );
      const { page } = phone;
      const context = { phone, town, texts: (language === 'en' ? en : uk) as typeof en };
      await page.getByRole('heading').first().waitFor();

      if (state === 'loading') {
        await page.getByRole('progressbar').first().waitFor();
      } else {
        await waitUntilLoaded(context);
        const prepare =
          state === 'offline' ? () => phone.setOffline(true) : !state && scene.prepare;
        if (prepare) {
          await prepare(context);
          await waitUntilLoaded(context);
        }
      }
      await page.screenshot({ path: `screenshots/${feature}/${name}.png` });
      if ((variantName === 'light' || variantName === 'dark') && !state) {
        expect(await findSeriousViolations(phone)).toEqual([]);
      }
    });
  });
}

/** Captures each scene at 200% text size, and only if LARGE_TEXT is set. */
export function defineLargeTextScreenshots(feature: string, scenes: Scene[]): void {
  if (IS_LARGE_TEXT_RUN) {
    scenes.forEach((scene) => defineScreenshot(feature, scene, 'large'));
  }
}

/** Captures each scene in every variant and state, and fails on a serious accessibility finding. */
export function defineScreenshots(feature: string, scenes: Scene[]): void {
  defineLargeTextScreenshots(feature, scenes);
  for (const scene of scenes) {
    DEFAULT_VARIANT_NAMES.forEach((variantName) => defineScreenshot(feature, scene, variantName));
    scene.states?.forEach((state, index) =>
      defineScreenshot(feature, scene, index % 2 ? 'dark' : 'light', state),
    );
  }
}

/** Captures the server's own pages. `paths` maps each picture's name to its path. */
export function definePageScreenshots(feature: string, paths: Record<string, string>): void {
  for (const [name, path] of Object.entries(paths)) {
    for (const variantName of DEFAULT_VARIANT_NAMES) {
      test(`${name}.${variantName}`, async ({ browser }) => {
        const { language, colorScheme, viewport } = VARIANTS[variantName];
        const page = await browser.newPage({ locale: language, colorScheme, viewport });
        await expect(() => page.goto(API_URL + path)).toPass();
        await page.screenshot({ path: `screenshots/${feature}/${name}.${variantName}.png` });
        await page.close();
      });
    }
  }
}
