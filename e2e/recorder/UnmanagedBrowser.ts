import { chromium, type Browser, type Page } from '@playwright/test';
import getPort from 'get-port';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ManagedProcess } from '../../dev/stack/ManagedProcess';
import { isResponding, waitUntil } from '../../dev/stack/waitUntil';
import { getLaunchOptions } from '../support/browser';
import { DESKTOP_VIEWPORT } from '../support/desktop';

/** Starts the browser's strongest timer throttling after 5 s in the background, not 5 minutes. */
const EARLY_THROTTLING_FEATURE = 'IntensiveWakeUpThrottling:grace_period_seconds/5';

interface Connection {
  browser: Browser;
  page: Page;
}

/** Chromium as a warehouse runs it: it can be killed, and it throttles pages in the background. */
export class UnmanagedBrowser {
  private constructor(
    private readonly process: ManagedProcess,
    private readonly url: string,
    private readonly directory: string,
    private connection: Connection,
  ) {}

  get page(): Page {
    return this.connection.page;
  }

  /** Launching again with the same `directory` restarts the same PC. */
  static async launch(directory: string, cameraPath: string): Promise<UnmanagedBrowser> {
    const { executablePath = '', args = [] } = getLaunchOptions(cameraPath);
    const port = await getPort();
    const command = [
      executablePath,
      ...args,
      ...['--headless', '--no-sandbox', '--no-first-run', '--disable-background-networking'],
      ...['--disable-component-update', '--use-fake-ui-for-media-stream', '--accept-lang=en-US'],
      `--enable-features=${EARLY_THROTTLING_FEATURE}`,
      `--window-size=${DESKTOP_VIEWPORT.width},${DESKTOP_VIEWPORT.height}`,
      `--user-data-dir=${path.join(directory, 'profile')}`,
      `--remote-debugging-port=${port}`,
      'about:blank',
    ];
    const logPath = path.join(directory, 'chromium.log');
    const process = new ManagedProcess({ command, logPath }).start();
    const url = `http://127.0.0.1:${port}`;
    await waitUntil('Chromium accepts connections', () => isResponding(`${url}/json/version`));
    return new UnmanagedBrowser(process, url, directory, await connect(url));
  }

  /**
   * Runs `action` with the window minimized. Playwright keeps a page visible while it is attached,
   * so it detaches meanwhile, and `page` is a new object afterwards.
   */
  async runMinimized<Result>(action: () => Promise<Result>): Promise<Result> {
    await this.page.evaluate(() =>
      document.addEventListener('visibilitychange', () => (sessionStorage.wasHidden = 'true')),
    );
    await this.setWindowState('minimized');
    await this.connection.browser.close();
    const result = await action();
    this.connection = await connect(this.url);
    await this.setWindowState('normal');
    if (!(await this.page.evaluate(() => sessionStorage.wasHidden))) {
      throw new Error('page stayed visible in a minimized window');
    }
    return result;
  }

  /** Lists this browser's processes, each with its CPU time in seconds. */
  async listProcesses(): Promise<{ type: string; id: number; cpuTime: number }[]> {
    const session = await this.connection.browser.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    await session.detach();
    return processInfo;
  }

  /** SIGSTOP freezes the camera, SIGCONT resumes it, and SIGKILL acts as unplugging it. */
  async signalCamera(signal: NodeJS.Signals): Promise<void> {
    const service = (await this.listProcesses()).find(({ type }) => type.includes('VideoCapture'));
    if (!service) throw new Error('Chromium has no video capture process');
    process.kill(service.id, signal);
  }

  /** Chromium writes `localStorage` some seconds late, and a kill before that undoes the set-up. */
  waitForStoredSetup(): Promise<void> {
    const pattern = path.join(this.directory, 'profile/Default/Local Storage/leveldb/*.log');
    return waitUntil('the set-up is on disk', () =>
      globSync(pattern).some((logPath) => readFileSync(logPath).includes('recorder.installation')),
    );
  }

  kill(): Promise<void> {
    return this.process.stop('SIGKILL');
  }

  private async setWindowState(windowState: 'minimized' | 'normal'): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    const { windowId } = await session.send('Browser.getWindowForTarget');
    await session.send('Browser.setWindowBounds', { windowId, bounds: { windowState } });
  }
}

async function connect(url: string): Promise<Connection> {
  const browser = await chromium.connectOverCDP(url, { noDefaults: true });
  const page = browser.contexts()[0]?.pages()[0];
  if (!page) throw new Error(`Chromium at ${url} has no page`);
  return { browser, page };
}
