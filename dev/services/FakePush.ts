import type { ScanEvent } from '@/api/types';
import { createEmitter } from '@/services/createEmitter';
import type { LocalNotification, NotificationPermission, PushService } from '@/services/push/types';
import type { Unsubscribe } from '@/services/types';

/** A scriptable `PushService`: a test emits messages, reads notifications and taps them. */
export class FakePush implements PushService {
  readonly notifications: LocalNotification[] = [];
  deviceId: string | null = null;
  permission: NotificationPermission = 'granted';

  private readonly messages = createEmitter<ScanEvent>();
  private readonly taps = createEmitter<string>();

  async register(deviceId: string): Promise<void> {
    this.deviceId = deviceId;
  }

  onMessage(handler: (scan: ScanEvent) => void): Unsubscribe {
    return this.messages.subscribe(handler);
  }

  onOpen(handler: (scanId: string) => void): Unsubscribe {
    return this.taps.subscribe(handler);
  }

  async present(notification: LocalNotification): Promise<void> {
    if (this.permission === 'granted') {
      this.notifications.push(notification);
    }
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'askable') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  emitMessage(scan: ScanEvent): void {
    this.messages.emit(scan);
  }

  tapNotification(scanId: string): void {
    this.taps.emit(scanId);
  }
}
