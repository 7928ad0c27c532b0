import { type Desktop, type DesktopOptions, launchDesktop } from '../support/desktop';

const START_TIMEOUT_MS = 90_000;

/** The real recorder, in a browser whose profile outlives a crash. */
export class ChromiumRecorder {
  private desktop: Desktop | undefined;

  constructor(
    private readonly location: { apiUrl: string; directory: string },
    private readonly installation: DesktopOptions['installation'],
  ) {}

  async start(): Promise<void> {
    this.desktop = await launchDesktop(this.location, { installation: this.installation });
    const { page } = this.desktop;
    page.on('pageerror', (error) => console.error('Recorder error:', error));
    await page
      .getByRole('heading', { name: 'Ready to record' })
      .or(page.getByRole('region', { name: 'Recording' }))
      .waitFor({ timeout: START_TIMEOUT_MS });
  }

  async kill(): Promise<void> {
    const browser = this.desktop?.context.browser();
    if (!browser) throw new Error('the recorder has not been started');
    const session = await browser.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const browserProcess = processInfo.find(({ type }) => type === 'browser');
    if (!browserProcess) throw new Error('Chromium lists no browser process');
    const disconnection = new Promise((resolve) => browser.once('disconnected', resolve));
    // Playwright starts the browser as the leader of a process group.
    process.kill(-browserProcess.id, 'SIGKILL');
    await disconnection;
  }
}
