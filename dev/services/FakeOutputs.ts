// Stand-ins that record what the app asked the device to do.
import type {
  Clipboard,
  CrashReporter,
  FileShareRequest,
  ForegroundService,
  ForegroundServiceNotice,
  Sharing,
  SoundPlayer,
  SystemSettings,
  Tone,
  Vibrator,
} from '@/services/types';

export class FakeSounds implements SoundPlayer {
  readonly playedTones: Tone[] = [];

  async play(tone: Tone): Promise<void> {
    this.playedTones.push(tone);
  }
}

export class FakeVibrator implements Vibrator {
  readonly vibrations: Tone[] = [];

  async vibrate(tone: Tone): Promise<void> {
    this.vibrations.push(tone);
  }
}

export class FakeForegroundService implements ForegroundService {
  /** Null while the service is stopped. */
  notice: ForegroundServiceNotice | null = null;

  async start(notice: ForegroundServiceNotice): Promise<void> {
    this.notice = notice;
  }

  async stop(): Promise<void> {
    this.notice = null;
  }
}

export class FakeCrashReporter implements CrashReporter {
  readonly errors: Error[] = [];
  userId: string | null = null;

  setUserId(userId: string | null): void {
    this.userId = userId;
  }

  recordError(error: Error): void {
    this.errors.push(error);
  }
}

export class FakeSystemSettings implements SystemSettings {
  openCount = 0;

  async open(): Promise<void> {
    this.openCount += 1;
  }
}

export class FakeClipboard implements Clipboard {
  text: string | null = null;

  async copyText(text: string): Promise<void> {
    this.text = text;
  }
}

export class FakeSharing implements Sharing {
  readonly sharedFiles: Pick<FileShareRequest, 'url' | 'fileName' | 'mimeType'>[] = [];
  readonly sharedLinks: string[] = [];

  async shareFile({ url, fileName, mimeType, onProgress }: FileShareRequest): Promise<void> {
    onProgress?.(1);
    this.sharedFiles.push({ url, fileName, mimeType });
  }

  async shareLink(url: string): Promise<void> {
    this.sharedLinks.push(url);
  }
}
