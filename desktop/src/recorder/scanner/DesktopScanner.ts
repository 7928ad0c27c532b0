import type { CommandType } from '@/api/types';
import type { CodeRejection } from '@/core/code';

import type { ClipIndex } from '../clips/ClipIndex';
import type { ClipRecorder } from '../clips/ClipRecorder';
import { getLocalTime } from '../localTime';
import type { Observable } from '../Observable';
import type { ServerClock } from '../sync/ServerClock';
import type { PlayTone } from '../tones';
import type { BarcodeCommand } from './commandBarcodes';
import { ScanInterpreter } from './ScanInterpreter';

/** A verdict that comes later would sound while the packer holds another parcel. */
const VERDICT_TIMEOUT_MS = 2000;

export type ScanRefusal = CodeRejection | 'not_recording';

interface DesktopScannerOptions {
  recorder: Pick<ClipRecorder, 'record' | 'stopOpenClip' | 'extendOpenClip'>;
  index: ClipIndex;
  clock: Pick<ServerClock, 'toServerTime'>;
  workstationId: string;
  commandType: Observable<CommandType>;
  isConnected: Observable<boolean>;
  hasCameraFault(): boolean;
  playTone: PlayTone;
}

/** Acts on codes that are scanned or typed on this PC, with or without the server. */
export class DesktopScanner {
  private readonly interpreter = new ScanInterpreter();

  constructor(private readonly options: DesktopScannerOptions) {}

  /** Returns why `input` was refused, or null if it wasn't. */
  submit(input: string): ScanRefusal | null {
    const action = this.interpreter.interpret(input, getLocalTime());
    switch (action.type) {
      case 'ignore':
        return null;
      case 'record':
        void this.playVerdict(this.record(action.code));
        return null;
      case 'command': {
        const isApplied = this.applyCommand(action.command);
        this.options.playTone(isApplied ? 'queued' : 'error');
        return isApplied ? null : 'not_recording';
      }
      case 'reject':
        this.options.playTone('error');
        return action.reason;
    }
  }

  private applyCommand(command: BarcodeCommand): boolean {
    if (command === 'stop') return this.options.recorder.stopOpenClip();
    if (command === 'continue') return this.options.recorder.extendOpenClip();
    this.options.commandType.set(command);
    return true;
  }

  private record(code: string): string {
    const { recorder, clock, workstationId, commandType } = this.options;
    const eventId = crypto.randomUUID();
    const scannedAt = getLocalTime();
    recorder.record({
      eventId,
      workstationId,
      source: 'desktop',
      code,
      commandType: commandType.get(),
      userName: null,
      isDuplicate: false,
      scannedAt,
      createdAt: clock.toServerTime(scannedAt),
    });
    return eventId;
  }

  private async playVerdict(eventId: string): Promise<void> {
    const { index, isConnected, hasCameraFault, playTone } = this.options;
    // The failed clip sounds the error tone instead.
    if (hasCameraFault()) return;
    if (isConnected.get()) {
      await Promise.race([
        index.clips.waitUntil(() => index.find(eventId)?.isRegistered !== false),
        new Promise((resolve) => setTimeout(resolve, VERDICT_TIMEOUT_MS)),
      ]);
    }
    const clip = index.find(eventId);
    if (!clip?.isRegistered) playTone('queued');
    else playTone(clip.isDuplicate ? 'duplicate' : 'newOrder');
  }
}
