import type { FailureReason } from '@/api/types';
import { isFinalStatus } from '@/core/scanStatus';

import { Backoff } from '../Backoff';
import type { WriteEvent } from '../capture/CaptureEngine';
import { getLocalTime } from '../localTime';
import { Observable } from '../Observable';
import { createClip, type Clip, type ClipRequest, type ClipStatus } from './clip';
import { isFileLockedError, isStorageFullError, type removeClipFile } from './clipFiles';
import type { ClipIndex } from './ClipIndex';
import {
  addScan,
  closeDueSpans,
  endSpan,
  extendOpenSpan,
  findOpenSpan,
  type ClipEnd,
  type Timeline,
} from './timeline';
import type { writeVideo } from './writeVideo';

const TICK_INTERVAL_MS = 250;
const MAX_FINALIZE_DELAY_MS = 30_000;
/** Counts the errors other than a full disk or a locked file, which are retried without limit. */
const MAX_FINALIZE_ERROR_COUNT = 3;
/** After a crash, a clip keeps everything that reached its log. */
const CRASH_END: ClipEnd = { at: Infinity, interruption: 'recorder_error' };

interface ClipRecorderOptions {
  index: ClipIndex;
  capture: {
    openClip(eventId: string, scannedAt: number): Promise<void>;
    closeClip(eventId: string, end: ClipEnd): Promise<void>;
  };
  writeVideo: typeof writeVideo;
  removeClipFile: typeof removeClipFile;
  getServerTime(): number;
  getMaxLengthMs(): number;
  hasCameraFault(): boolean;
  /** Called when a scan ends with no video or a partial one. */
  onFootageLost(): void;
}

/** Takes each scan from its first packet to a saved video or a failure. */
export class ClipRecorder {
  readonly timeline = new Observable<Timeline>([]);
  /** True from a write that found the disk full until one succeeds. */
  readonly isStorageFull = new Observable(false);
  private readonly pendingOpens = new Map<string, Promise<void>>();

  constructor(private readonly options: ClipRecorderOptions) {}

  /** Finishes what the previous page load left undone, and starts enforcing deadlines. */
  start(): void {
    for (const clip of this.options.index.clips.get()) {
      if (!isFinalStatus(clip.status)) void this.finalizeClip(clip, clip.end ?? CRASH_END);
      if (clip.status === 'saved') void this.options.removeClipFile(clip.eventId, 'log');
      if (clip.isUploaded) void this.options.removeClipFile(clip.eventId, 'mp4');
    }
    setInterval(() => this.advanceTimeline(), TICK_INTERVAL_MS);
  }

  /** Starts the clip of a scan. A repeated `eventId` is ignored. */
  record(request: ClipRequest): void {
    const { index, capture } = this.options;
    const { eventId, scannedAt } = request;
    if (index.find(eventId)) return;
    this.pendingOpens.set(eventId, capture.openClip(eventId, scannedAt));
    void index.add(createClip(request, this.options.getServerTime()));

    const limitAt = scannedAt + this.options.getMaxLengthMs();
    const timeline = addScan(this.timeline.get(), { eventId, scannedAt, limitAt }, getLocalTime());
    this.timeline.set(timeline);
    if (findOpenSpan(timeline)?.eventId !== eventId) void this.setStatus(eventId, 'stopped');
    this.advanceTimeline();
  }

  /** Ends the named clip at `stoppedAt`, in local time. Other clips are unaffected. */
  stop(eventId: string, stoppedAt: number): void {
    this.timeline.set(endSpan(this.timeline.get(), eventId, stoppedAt));
    void this.setStatus(eventId, 'stopped');
    this.advanceTimeline();
  }

  /** Returns false if nothing is recording. */
  stopOpenClip(): boolean {
    const span = findOpenSpan(this.timeline.get());
    if (span) this.stop(span.eventId, getLocalTime());
    return span !== undefined;
  }

  /** Restarts the open clip's maximum length from now. Returns false if nothing is recording. */
  extendOpenClip(): boolean {
    const limitAt = getLocalTime() + this.options.getMaxLengthMs();
    this.timeline.set(extendOpenSpan(this.timeline.get(), limitAt));
    return findOpenSpan(this.timeline.get()) !== undefined;
  }

  handleWriteEvent(eventId: string, event: WriteEvent): void {
    if (event === 'first_write') {
      if (!this.options.hasCameraFault()) void this.setStatus(eventId, 'recording');
      return;
    }
    if (event === 'storage_full') this.isStorageFull.set(true);
    this.timeline.set(endSpan(this.timeline.get(), eventId, getLocalTime(), event));
    this.advanceTimeline();
  }

  private advanceTimeline(): void {
    const now = getLocalTime();
    let timeline = this.timeline.get();
    const openSpan = findOpenSpan(timeline);
    if (openSpan && now >= openSpan.limitAt) {
      timeline = endSpan(timeline, openSpan.eventId, now);
      void this.setStatus(openSpan.eventId, 'stopped');
    } else if (openSpan && this.options.hasCameraFault()) {
      timeline = endSpan(timeline, openSpan.eventId, now, 'camera_unavailable');
    }
    const result = closeDueSpans(timeline, now);
    this.timeline.set(result.timeline);
    result.closed.forEach(({ eventId, end }) => void this.closeClip(eventId, end));
  }

  private async closeClip(eventId: string, end: ClipEnd): Promise<void> {
    const { index, capture } = this.options;
    void index.update(eventId, { end });
    await this.pendingOpens.get(eventId);
    this.pendingOpens.delete(eventId);
    await capture.closeClip(eventId, end);
    const clip = index.find(eventId);
    if (clip) await this.finalizeClip(clip, end);
  }

  /** Retries, since the log holds the only copy and uploads free a full disk. */
  private async finalizeClip(clip: Clip, end: ClipEnd): Promise<void> {
    const backoff = new Backoff(MAX_FINALIZE_DELAY_MS);
    let errorCount = 0;
    for (;;) {
      try {
        return await this.saveVideo(clip, end);
      } catch (error) {
        console.error(`Finalizing clip ${clip.eventId} failed`, error);
        if (isStorageFullError(error)) this.isStorageFull.set(true);
        else if (!isFileLockedError(error)) errorCount += 1;
        if (errorCount === MAX_FINALIZE_ERROR_COUNT)
          return this.failClip(clip.eventId, 'recorder_error');
        await backoff.wait();
      }
    }
  }

  private async saveVideo({ eventId, scannedAt }: Clip, end: ClipEnd): Promise<void> {
    const written = await this.options.writeVideo(eventId, scannedAt, end.at);
    if (written) {
      this.isStorageFull.set(false);
      const isPartial = written.hasGap || end.interruption !== null;
      const durationSec = Math.round(written.durationMs / 1000);
      if (isPartial) this.options.onFootageLost();
      // If this write fails, the log stays, and the next page load saves the clip from it.
      const isStored = await this.setStatus(eventId, 'saved', {
        video: { durationSec, isPartial, sha256: written.sha256 },
      });
      if (!isStored) return;
    } else {
      this.failClip(eventId, end.interruption ?? 'no_footage');
    }
    await this.options.removeClipFile(eventId, 'log');
  }

  private failClip(eventId: string, failureReason: FailureReason): void {
    this.options.onFootageLost();
    void this.setStatus(eventId, 'failed', { failureReason });
  }

  /** Never moves a status back. Resolves to whether the change is durable. */
  private async setStatus(
    eventId: string,
    status: ClipStatus,
    changes: Partial<Clip> = {},
  ): Promise<boolean> {
    const clip = this.options.index.find(eventId);
    if (!clip || isFinalStatus(clip.status) || clip.status === status) return false;
    if (clip.status === 'stopped' && status === 'recording') return false;
    const statusChangedAt = this.options.getServerTime();
    return this.options.index.update(eventId, { ...changes, status, statusChangedAt });
  }
}
