const INITIAL_DELAY_MS = 500;

/** Exponential delays between the attempts of one retry loop. */
export class Backoff {
  private failureCount = 0;
  private endDelay: (() => void) | null = null;

  constructor(private readonly maxDelayMs: number) {}

  /** Counts a failure and resolves when the next attempt is due. */
  wait(): Promise<void> {
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, this.maxDelayMs);
    this.failureCount += 1;
    return new Promise((resolve) => {
      this.endDelay = resolve;
      setTimeout(resolve, delayMs);
    });
  }

  /** Ends the current delay early and restarts from the initial one. */
  reset(): void {
    this.failureCount = 0;
    this.endDelay?.();
  }
}
