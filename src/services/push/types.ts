import type { ScanEvent } from '@/api/types';

import type { Tone, Unsubscribe } from '../types';

export type NotificationPermission = 'granted' | 'askable' | 'blocked';

/** The server's side of push: the app's own socket, since there is no push vendor. */
export interface PushBackend {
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
  /** Starts delivery for this device, and asks for permission if the user has never been asked. */
  register(deviceId: string): Promise<void>;
  /** Reports each scan that another device makes, the desktop included. */
  onMessage(handler: (scan: ScanEvent) => void): Unsubscribe;
  /** Reports each tapped notification, including the one that launched the app. */
  onOpen(handler: (scanId: string) => void): Unsubscribe;
  present(notification: LocalNotification): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
