/** A frame that seems older than this on arrival means that the camera's clock has drifted. */
const MAX_DELIVERY_DELAY_MS = 2000;

/**
 * Maps a camera's frame timestamps to local time. Arrival times alone would carry scheduling
 * jitter into the video, and a nominal frame rate would distort its duration.
 */
export class FrameClock {
  private offsetMs = Infinity;
  private lastCapturedAt = -Infinity;

  /** Returns strictly increasing local times. */
  getCaptureTime(frameTimestampMs: number, arrivedAt: number): number {
    const measuredOffsetMs = arrivedAt - frameTimestampMs;
    this.offsetMs = Math.max(
      Math.min(this.offsetMs, measuredOffsetMs),
      measuredOffsetMs - MAX_DELIVERY_DELAY_MS,
    );
    this.lastCapturedAt = Math.max(frameTimestampMs + this.offsetMs, this.lastCapturedAt + 1);
    return this.lastCapturedAt;
  }
}
