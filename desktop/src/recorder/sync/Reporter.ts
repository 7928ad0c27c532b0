import type { Schemas } from '@/api/types';
import { isFinalStatus } from '@/core/scanStatus';

import type { Clip, ClipStatus } from '../clips/clip';
import type { ClipIndex } from '../clips/ClipIndex';
import type { Observable } from '../Observable';
import { getRejectionCode, type RecorderApi } from './recorderApi';

const RETRY_INTERVAL_MS = 2000;
const FIRST_WRITE_TIMEOUT_MS = 250;
/** After this many failures, a desktop scan stops holding back the later ones. */
const MAX_BLOCKING_FAILURE_COUNT = 3;
/** The size limit of `RecorderState.openEventIds`. */
const MAX_OPEN_EVENT_COUNT = 10_000;

interface ReporterOptions {
  index: ClipIndex;
  api: Pick<RecorderApi, 'registerScan' | 'reportStatus'>;
  isConnected: Observable<boolean>;
  workstationId: string;
  getServerTime(): number;
}

/**
 * Sends whatever the server hasn't acknowledged. The clip index is the queue, so reports survive a
 * restart. Desktop scans go one at a time, oldest first, because their order decides which is the
 * duplicate. Statuses don't wait for them or for each other, so a backlog never delays a new scan.
 */
export class Reporter {
  private readonly sentStatuses = new Map<string, ClipStatus>();
  private readonly registrationFailureCounts = new Map<string, number>();
  private isRegistering = false;

  constructor(private readonly options: ReporterOptions) {}

  start(): void {
    const { index, isConnected } = this.options;
    index.clips.subscribe(() => this.flush());
    isConnected.subscribe(() => this.handleConnectionChange());
    setInterval(() => this.flush(), RETRY_INTERVAL_MS);
    this.flush();
  }

  /** Lists the scans whose final status the server hasn't acknowledged. */
  listOpenEventIds(): string[] {
    return this.listReportableClips()
      .filter((clip) => !isFinalStatus(clip.status) || clip.confirmedStatus !== clip.status)
      .map(({ eventId }) => eventId)
      .slice(-MAX_OPEN_EVENT_COUNT);
  }

  private listReportableClips(): Clip[] {
    const { index, workstationId } = this.options;
    return index.clips
      .get()
      .filter((clip) => clip.workstationId === workstationId && !clip.rejection);
  }

  /** The server may have failed the open clips while it heard nothing, so they are repeated. */
  private handleConnectionChange(): void {
    this.sentStatuses.clear();
    for (const clip of this.listReportableClips().filter(({ status }) => !isFinalStatus(status))) {
      void this.options.index.update(clip.eventId, { confirmedStatus: null });
    }
    this.flush();
  }

  private flush(): void {
    if (!this.options.isConnected.get()) return;
    const clips = this.listReportableClips();
    for (const clip of clips) {
      const lastStatus = this.sentStatuses.get(clip.eventId) ?? clip.confirmedStatus;
      const isDue = clip.status !== lastStatus && !this.isAboutToRecord(clip);
      if (clip.isRegistered && isDue) void this.sendStatus(clip);
    }
    const nextClip = this.selectClipToRegister(clips);
    if (nextClip && !this.isRegistering) void this.registerScan(nextClip);
  }

  /** The oldest unregistered clip that may still block the others, or else the least failed one. */
  private selectClipToRegister(clips: Clip[]): Clip | undefined {
    const candidates = clips.filter((clip) => !clip.isRegistered);
    return (
      candidates.find((clip) => this.getFailureCount(clip) < MAX_BLOCKING_FAILURE_COUNT) ??
      candidates.toSorted(
        (first, second) => this.getFailureCount(first) - this.getFailureCount(second),
      )[0]
    );
  }

  /** `recording` implies `acknowledged`, so waiting for it saves the server a write per scan. */
  private isAboutToRecord({ status, statusChangedAt }: Clip): boolean {
    return status === 'acknowledged' && this.getAgeMs(statusChangedAt) < FIRST_WRITE_TIMEOUT_MS;
  }

  private async sendStatus(clip: Clip): Promise<void> {
    const { eventId, status } = clip;
    this.sentStatuses.set(eventId, status);
    const changes = await this.options.api
      .reportStatus(this.createStatusReport(clip))
      .then((): Partial<Clip> => ({ confirmedStatus: status }), describeRejection);
    if (this.sentStatuses.get(eventId) === status) this.sentStatuses.delete(eventId);
    if (changes) void this.options.index.update(eventId, changes);
  }

  private async registerScan(clip: Clip): Promise<void> {
    const { eventId, code, commandType, createdAt } = clip;
    this.isRegistering = true;
    const changes = await this.options.api
      .registerScan({ eventId, code, commandType, commandAgeMs: this.getAgeMs(createdAt) })
      .then(
        ({ isDuplicate }): Partial<Clip> => ({
          isRegistered: true,
          isDuplicate,
          confirmedStatus: 'acknowledged',
        }),
        describeRejection,
      );
    this.isRegistering = false;
    if (changes) void this.options.index.update(eventId, changes);
    else this.registrationFailureCounts.set(eventId, this.getFailureCount(clip) + 1);
  }

  private createStatusReport(clip: Clip): Schemas['StatusReport'] {
    return {
      eventId: clip.eventId,
      status: clip.status,
      videoDurationSec: clip.video?.durationSec ?? null,
      isPartial: clip.video?.isPartial ?? false,
      error: clip.failureReason,
      statusAgeMs: this.getAgeMs(clip.statusChangedAt),
    };
  }

  private getAgeMs(serverTime: number): number {
    return Math.max(0, Math.round(this.options.getServerTime() - serverTime));
  }

  private getFailureCount(clip: Clip): number {
    return this.registrationFailureCounts.get(clip.eventId) ?? 0;
  }
}

/** Returns null for a failure that is worth a retry. */
function describeRejection(error: unknown): Partial<Clip> | null {
  const rejection = getRejectionCode(error);
  return rejection && { rejection };
}
