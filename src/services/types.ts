import type { LiveMedia } from './liveMedia/types';
import type { PushBackend, PushService } from './push/types';

export type Unsubscribe = () => void;

/** Holds the session token where other apps and backups can't read it. */
export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /**
   * Reports the current state, then each change. `isConnected` means that the device is on a
   * network, not that the server is reachable.
   */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  isForeground(): boolean;
  /** Reports changes only. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceInfo {
  /** The model name, such as "Galaxy A15". */
  name: string;
  appVersion: string;
  /** BCP 47 tags in the user's order of preference. */
  locales: string[];
}

export const TONES = ['new_order', 'duplicate', 'error', 'queued'] as const;

/** The base name of a file in `assets/sounds`. */
export type Tone = (typeof TONES)[number];

export interface SoundPlayer {
  play(tone: Tone): Promise<void>;
}

export interface Vibrator {
  /** Vibrates in the pattern that accompanies `tone`. */
  vibrate(tone: Tone): Promise<void>;
}

export interface ForegroundServiceNotice {
  title: string;
  body: string;
}

/** Keeps the process, and so its socket, alive in the background. Has no effect on iOS. */
export interface ForegroundService {
  /** Starts the service, or updates its notice if it is running. Call it in the foreground only. */
  start(notice: ForegroundServiceNotice): Promise<void>;
  stop(): Promise<void>;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  /** Records an error that the app caught. Uncaught errors are recorded without a call. */
  recordError(error: Error): void;
}

export interface SystemSettings {
  /** Opens this app's page in the system settings. */
  open(): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface FileShareRequest {
  /** An absolute, signed URL. No authorization header is sent. */
  url: string;
  fileName: string;
  mimeType: string;
  /** Receives the downloaded fraction, from 0 to 1. Not called when the size is unknown. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface Sharing {
  /** Downloads a file and opens the share sheet. Rejects if the download fails or is aborted. */
  shareFile(request: FileShareRequest): Promise<void>;
  shareLink(url: string): Promise<void>;
}

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  /** Returns a random UUID. */
  generateId(): string;
  device: DeviceInfo;
  sounds: SoundPlayer;
  vibrator: Vibrator;
  createPushService(backend: PushBackend): PushService;
  foregroundService: ForegroundService;
  crashReporter: CrashReporter;
  systemSettings: SystemSettings;
  clipboard: Clipboard;
  sharing: Sharing;
  liveMedia: LiveMedia;
}
