import type { ScanEvent } from '@/api/types';

import type { Tone, Unsubscribe } from '../types';

export type NotificationPermission = 'granted' | 'askable' | 'blocked';

/** The server's side of push: the app's own API and socket, since there is no push vendor. */
export interface PushBackend {
  fetchPairedWorkstationId(deviceId: string): Promise<string | null>;
  onScan(listener: (scan: ScanEvent) => void): Unsubscribe;
}

export interface LocalNotification {
  /** The scan that a tap opens. A later notification for the same scan replaces this one. */
  scanId: string | null;
  title: string;
  body: string;
  tone: Tone;
  hasSound: boolean;
}

export interface PushService {
  /** Starts delivery from the desktop that the server has paired with this device. */
  register(deviceId: string): Promise<void>;
  /** Reports each scan made on the paired desktop. */
  onMessage(handler: (scan: ScanEvent) => void): Unsubscribe;
  /** Reports each tapped notification, including the one that launched the app. */
  onOpen(handler: (scanId: string) => void): Unsubscribe;
  present(notification: LocalNotification): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
