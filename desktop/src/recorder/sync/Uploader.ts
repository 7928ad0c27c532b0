import { toApiError } from '@/api/errors';

import { Backoff } from '../Backoff';
import { isAwaitingUpload, type Clip } from '../clips/clip';
import type { readVideoFile, removeClipFile } from '../clips/clipFiles';
import type { ClipIndex } from '../clips/ClipIndex';
import { deriveObservable, Observable } from '../Observable';
import { getRejectionCode, type RecorderApi } from './recorderApi';

const MAX_RETRY_DELAY_MS = 30_000;

interface UploaderOptions {
  index: ClipIndex;
  api: Pick<RecorderApi, 'uploadVideo'>;
  isConnected: Observable<boolean>;
  workstationId: string;
  readVideoFile: typeof readVideoFile;
  removeClipFile: typeof removeClipFile;
}

/** Uploads saved clips one at a time, and deletes each only once the server confirms its hash. */
export class Uploader {
  readonly progress = new Observable<{ eventId: string; percent: number } | null>(null);
  /** True from a refusal for lack of space on the server until an upload succeeds. */
  readonly isServerFull = new Observable(false);
  private readonly backoff = new Backoff(MAX_RETRY_DELAY_MS);
  private readonly failureCounts = new Map<string, number>();

  constructor(private readonly options: UploaderOptions) {}

  async run(): Promise<never> {
    const { index, isConnected } = this.options;
    isConnected.subscribe(() => this.backoff.reset());
    // A new clip doesn't wait out the delay that another clip's failures have built up.
    deriveObservable([index.clips], () => this.selectNextClip()?.eventId).subscribe(() =>
      this.backoff.reset(),
    );
    for (;;) {
      await index.clips.waitUntil(() => this.selectNextClip() !== undefined);
      await isConnected.waitUntil(Boolean);
      const clip = this.selectNextClip();
      if (clip) await this.attemptUpload(clip);
    }
  }

  /** Newest first, since someone may be waiting to watch it. A failing clip goes to the back. */
  private selectNextClip(): Clip | undefined {
    const { index, workstationId } = this.options;
    return index.clips
      .get()
      .filter((clip) => isAwaitingUpload(clip) && clip.confirmedStatus === 'saved')
      .filter((clip) => clip.workstationId === workstationId && !clip.rejection)
      .toSorted((first, second) => this.getFailureCount(second) - this.getFailureCount(first))
      .at(-1);
  }

  private async attemptUpload(clip: Clip): Promise<void> {
    const { eventId } = clip;
    try {
      await this.upload(clip).finally(() => this.progress.set(null));
      this.failureCounts.delete(eventId);
      this.isServerFull.set(false);
      this.backoff.reset();
    } catch (error) {
      const rejection = getRejectionCode(error);
      if (rejection) {
        await this.options.index.update(eventId, { rejection });
        return;
      }
      if (toApiError(error).code === 'storage_full') this.isServerFull.set(true);
      this.failureCounts.set(eventId, this.getFailureCount(clip) + 1);
      await this.backoff.wait();
    }
  }

  private async upload({ eventId, video }: Clip): Promise<void> {
    const { api, index, readVideoFile, removeClipFile } = this.options;
    if (!video) throw new Error(`saved clip ${eventId} has no video`);
    const setProgress = (fraction: number): void =>
      this.progress.set({ eventId, percent: Math.floor(fraction * 100) });
    setProgress(0);
    const file = await readVideoFile(eventId);
    const receipt = await api.uploadVideo(eventId, file, video.sha256, setProgress);
    if (receipt.sha256 !== video.sha256) {
      throw new Error(`server stored SHA-256 ${receipt.sha256}, expected ${video.sha256}`);
    }
    if (await index.update(eventId, { isUploaded: true })) await removeClipFile(eventId, 'mp4');
  }

  private getFailureCount(clip: Clip): number {
    return this.failureCounts.get(clip.eventId) ?? 0;
  }
}
