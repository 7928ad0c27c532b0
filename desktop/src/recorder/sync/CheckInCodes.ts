import { Backoff } from '../Backoff';
import { Observable } from '../Observable';
import type { RecorderApi } from './recorderApi';

const MAX_RETRY_DELAY_MS = 10_000;
/** A code that a phone has just read must stay valid until its request arrives. */
const RENEWAL_MARGIN_MS = 15_000;

interface DisplayedCode {
  code: string;
  /** Server time. */
  renewsAt: number;
}

/** Keeps a valid check-in code on display while the server is reachable. */
export class CheckInCodes {
  readonly current = new Observable<DisplayedCode | null>(null);
  private readonly backoff = new Backoff(MAX_RETRY_DELAY_MS);
  /** Counts the events that invalidate a code, including one that is still being requested. */
  private readonly invalidationCount = new Observable(0);

  constructor(
    private readonly api: Pick<RecorderApi, 'createCheckInCode'>,
    private readonly isConnected: Observable<boolean>,
    private readonly getServerTime: () => number,
  ) {}

  readonly renew = (): void => {
    this.invalidationCount.set(this.invalidationCount.get() + 1);
    this.backoff.reset();
  };

  async run(): Promise<never> {
    // The message that a code was used can be lost with the connection.
    this.isConnected.subscribe(this.renew);
    for (;;) {
      await this.isConnected.waitUntil(Boolean);
      await this.displayCode().catch(() => this.backoff.wait());
      this.current.set(null);
    }
  }

  private async displayCode(): Promise<void> {
    const initialCount = this.invalidationCount.get();
    const { code, expiresAt } = await this.api.createCheckInCode();
    const renewsAt = Date.parse(expiresAt) - RENEWAL_MARGIN_MS;
    this.current.set({ code, renewsAt });
    const timer = setTimeout(this.renew, renewsAt - this.getServerTime());
    await this.invalidationCount.waitUntil((count) => count !== initialCount);
    clearTimeout(timer);
  }
}
