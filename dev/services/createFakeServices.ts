import type { i18n as I18n } from 'i18next';

import type { Services } from '@/services/types';

import { FakeLiveMedia } from './FakeLiveMedia';
import { FakeAppState, FakeNetwork } from './FakeMonitors';
import {
  FakeClipboard,
  FakeCrashReporter,
  FakeForegroundService,
  FakeSharing,
  FakeSounds,
  FakeSystemSettings,
  FakeVibrator,
} from './FakeOutputs';
import { FakePush } from './FakePush';
import { FakeStorage, FakeTokenStorage } from './FakeStorage';

export interface FakeServices extends Services {
  network: FakeNetwork;
  appState: FakeAppState;
  sounds: FakeSounds;
  vibrator: FakeVibrator;
  /** The instance that `createPushService` returns. */
  push: FakePush;
  foregroundService: FakeForegroundService;
  crashReporter: FakeCrashReporter;
  systemSettings: FakeSystemSettings;
  clipboard: FakeClipboard;
  sharing: FakeSharing;
}

/** In-memory services for Jest and Node scripts. To simulate a restart, reuse the two storages. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const push = new FakePush();
  return {
    apiUrl: 'http://127.0.0.1:8000',
    tokenStorage: new FakeTokenStorage(new FakeStorage()),
    storage: new FakeStorage(),
    network: new FakeNetwork(),
    appState: new FakeAppState(),
    generateId: () => crypto.randomUUID(),
    device: { name: 'Test phone', appVersion: '1.0.0', locales: ['en-US'] },
    sounds: new FakeSounds(),
    vibrator: new FakeVibrator(),
    push,
    createPushService(backend) {
      backend.onScan((scan) => push.emitMessage(scan));
      return push;
    },
    foregroundService: new FakeForegroundService(),
    crashReporter: new FakeCrashReporter(),
    systemSettings: new FakeSystemSettings(),
    clipboard: new FakeClipboard(),
    sharing: new FakeSharing(),
    liveMedia: new FakeLiveMedia(),
    ...overrides,
  };
}

declare global {
  interface Window {
    /** The browser preview's services. */
    devServices: FakeServices;
    /** Set before the preview loads to point it at another server. */
    devApiUrl?: string;
    /** The browser preview's i18next instance. */
    devI18n?: I18n;
  }
}
