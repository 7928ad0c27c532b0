// Recording stand-ins that also have the nearest effect that a browser offers.
import { Asset } from 'expo-asset';

import { TONE_ASSETS } from '@/services/native/toneAssets';
import type { FileShareRequest, Tone } from '@/services/types';

import { FakeClipboard, FakeCrashReporter, FakeSharing, FakeSounds } from './FakeOutputs';

export class BrowserSounds extends FakeSounds {
  override async play(tone: Tone): Promise<void> {
    await super.play(tone);
    // A browser refuses to play until the user has interacted with the page.
    if (navigator.userActivation.hasBeenActive) {
      await new Audio(Asset.fromModule(TONE_ASSETS[tone]).uri).play();
    }
  }
}

export class BrowserCrashReporter extends FakeCrashReporter {
  override recordError(error: Error): void {
    super.recordError(error);
    console.error(error);
  }
}

export class BrowserClipboard extends FakeClipboard {
  override async copyText(text: string): Promise<void> {
    await super.copyText(text);
    await navigator.clipboard.writeText(text);
  }
}

/** Saves a shared file as a download, and logs a shared link. */
export class BrowserSharing extends FakeSharing {
  override async shareFile(request: FileShareRequest): Promise<void> {
    const response = await fetch(request.url, { signal: request.signal });
    if (!response.ok) {
      throw new Error(`download of ${request.fileName} failed with status ${response.status}`);
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = request.fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    await super.shareFile(request);
  }

  override async shareLink(url: string): Promise<void> {
    await super.shareLink(url);
    console.info(`Shared link: ${url}`);
  }
}
