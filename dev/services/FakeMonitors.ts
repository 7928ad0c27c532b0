import { createEmitter } from '@/services/createEmitter';
import type { AppStateMonitor, NetworkMonitor, Unsubscribe } from '@/services/types';

export class FakeNetwork implements NetworkMonitor {
  private readonly changes = createEmitter<boolean>();
  private isConnected = true;

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}

export class FakeAppState implements AppStateMonitor {
  private readonly changes = createEmitter<boolean>();
  private isInForeground = true;

  isForeground(): boolean {
    return this.isInForeground;
  }

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.changes.emit(isForeground);
  }
}
