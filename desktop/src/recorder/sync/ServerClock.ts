import { getLocalTime } from '../localTime';
import { Observable } from '../Observable';

/** Converts between local time and the server's clock. */
export class ServerClock {
  /** Server time minus local time. */
  readonly offsetMs = new Observable(0);

  /** `pcClockErrorMs` is the last measured server time minus `Date.now()`. */
  constructor(private readonly pcClockErrorMs: Observable<number>) {
    this.followPcClock();
  }

  getServerTime(): number {
    return this.toServerTime(getLocalTime());
  }

  toServerTime(localTime: number): number {
    return localTime + this.offsetMs.get();
  }

  toLocalTime(serverTime: number): number {
    return serverTime - this.offsetMs.get();
  }

  /**
   * The server read `serverTime` between the local times `sentAt` and `receivedAt`. The offset
   * moves only as far as that proves necessary, so a slow reply can't spoil a good estimate.
   */
  addSample(serverTime: number, sentAt: number, receivedAt: number): void {
    const minOffsetMs = serverTime - receivedAt;
    const maxOffsetMs = serverTime - sentAt;
    this.offsetMs.set(Math.min(Math.max(this.offsetMs.get(), minOffsetMs), maxOffsetMs));
    this.pcClockErrorMs.set(Math.round(this.getServerTime() - Date.now()));
  }

  /** For use without a server. Unlike local time, the PC's clock runs through a system sleep. */
  followPcClock(): void {
    this.offsetMs.set(Date.now() + this.pcClockErrorMs.get() - getLocalTime());
  }
}
