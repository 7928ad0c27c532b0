import type { WorkstationFault } from '@/api/types';

import { createEncoderConfig, QUALITY_PRESETS } from './capture/quality';
import { Observable } from './Observable';

const TAB_LOCK_NAME = 'packreel-recorder';
const STORAGE_CHECK_INTERVAL_MS = 30_000;
/** About 45 minutes of video at 720p. */
const MIN_FREE_STORAGE_BYTES = 500_000_000;

export type EnvironmentFault = Extract<WorkstationFault, 'insecure_origin' | 'unsupported_browser'>;

/** Returns what keeps this browser from recording at all, if anything does. */
export async function detectEnvironmentFault(): Promise<EnvironmentFault | null> {
  if (!isSecureContext) return 'insecure_origin';
  if (!('MediaStreamTrackProcessor' in window && 'VideoEncoder' in window)) {
    return 'unsupported_browser';
  }
  const { width, height, bitrate } = QUALITY_PRESETS['720p'];
  const config = createEncoderConfig(width, height, bitrate);
  const { supported } = await VideoEncoder.isConfigSupported(config);
  return supported ? null : 'unsupported_browser';
}

/** Resolves once this is the only recorder tab. The lock is held until the tab closes. */
export async function acquireTabLock(onBlocked: () => void): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some(({ name }) => name === TAB_LOCK_NAME)) onBlocked();
  await new Promise<void>((onAcquired) => {
    void navigator.locks.request(TAB_LOCK_NAME, () => new Promise<never>(() => onAcquired()));
  });
}

/** Returns an observable that is true while the browser has little space left for clips. */
export function watchStorageLow(): Observable<boolean> {
  const isStorageLow = new Observable(false);
  const checkStorage = async (): Promise<void> => {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    isStorageLow.set(quota - usage < MIN_FREE_STORAGE_BYTES);
  };
  void checkStorage();
  setInterval(checkStorage, STORAGE_CHECK_INTERVAL_MS);
  return isStorageLow;
}

/** Keeps the screen, and so the PC, awake. The browser releases the lock on a hidden page. */
export function keepScreenAwake(): void {
  const requestWakeLock = (): void => {
    if (!document.hidden) navigator.wakeLock.request().catch(console.warn);
  };
  requestWakeLock();
  document.addEventListener('visibilitychange', requestWakeLock);
}
