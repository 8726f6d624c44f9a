import type { Download, Locator, Page, WebSocketRoute } from '@playwright/test';

import { API_URL } from './stack';

const DEVICE_LOG_PREFIX = '[device] ';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** One installation of the app. Its queries ignore the screens hidden behind the current one. */
export class Phone {
  /** The logged device service calls, such as `shareText …` or `siren on`. */
  readonly deviceCalls: string[] = [];
  readonly errors: Error[] = [];
  private readonly sockets: WebSocketRoute[] = [];
  private isOffline = false;

  private constructor(readonly page: Page) {}

  static async create(page: Page): Promise<Phone> {
    const phone = new Phone(page);
    page.on('pageerror', (error) => phone.errors.push(error));
    page.on('console', (message) => {
      if (message.text().startsWith(DEVICE_LOG_PREFIX)) {
        phone.deviceCalls.push(message.text().slice(DEVICE_LOG_PREFIX.length));
      }
    });
    // Playwright intercepts file choosers only once a listener exists, and too late if added per pick.
    page.on('filechooser', () => undefined);
    // The preview asks for biometrics with a confirm dialog.
    page.on('dialog', (dialog) => void dialog.accept());
    await page.routeWebSocket(/socket\.io/, (socket) => {
      if (phone.isOffline) {
        void socket.close();
      } else {
        socket.connectToServer();
        phone.sockets.push(socket);
      }
    });
    return phone;
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Finds a button by its whole label, or by a pattern for a row or card with several texts. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getInput(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  /** For a confirmation whose button has the same name as one on the screen behind it. */
  async pressDialogButton(name: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  async selectTab(name: string | RegExp): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async selectChoice(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Presses the button that opens the system picker, and picks `files` in it. */
  async pickFiles(buttonName: string | RegExp, files: TestFile[]): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles(files);
  }

  /** Presses a button that shares a file, which the preview saves as a download. */
  async shareFile(buttonName: string | RegExp): Promise<Download> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    return download;
  }

  /** Presses a button that opens the browser, and returns its page. */
  async openBrowserPage(buttonName: string | RegExp): Promise<Page> {
    const [browserPage] = await Promise.all([
      this.page.context().waitForEvent('page'),
      this.pressButton(buttonName),
    ]);
    return browserPage;
  }

  /** Airplane mode. It lasts across restartApp. */
  async setOffline(isOffline: boolean): Promise<void> {
    this.isOffline = isOffline;
    if (isOffline) {
      await this.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
      await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
    } else {
      await this.page.unroute(`${API_URL}/**`);
    }
    await this.page.evaluate((isOnline) => {
      Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
      dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
    }, !isOffline);
  }

  /** The server handles the next POST to `path`, but its reply never reaches the phone. */
  async dropNextReply(path: string): Promise<void> {
    let isDropped = false;
    await this.page.route(API_URL + path, async (route) => {
      if (isDropped || route.request().method() !== 'POST') {
        return route.fallback();
      }
      isDropped = true;
      await route.fetch();
      return route.abort('connectionreset');
    });
  }

  /** A cold start: only what the app stored survives. */
  async restartApp(path = '/'): Promise<void> {
    await this.page.goto('about:blank');
    await this.page.goto(path);
  }
}
