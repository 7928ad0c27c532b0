import { createSocketClient } from '@/api/socketClient';
import type { RecorderProtocol } from '@/api/socketProtocol';
import type { RecorderCommand, Schemas } from '@/api/types';
import { pickLatest } from '@/core/merge';

import { createPageClient } from '../../http';
import { getLocalTime } from '../localTime';
import { Observable } from '../Observable';
import type { Installation } from '../settings';
import { createRecorderApi, type RecorderApi, type RecorderSocket } from './recorderApi';
import type { ServerClock } from './ServerClock';

const HEARTBEAT_INTERVAL_MS = 30_000;

interface ConnectionHandlers {
  getState(): Schemas['RecorderState'];
  onCommand(command: RecorderCommand): void;
}

/** The workstation's socket, with the heartbeat that keeps its clock and settings current. */
export class ServerConnection {
  readonly isConnected = new Observable(false);
  readonly isRevoked = new Observable(false);
  readonly socket: RecorderSocket;
  readonly api: RecorderApi;
  private readonly isClockMeasured = new Observable(false);
  private handlers: ConnectionHandlers | undefined;

  constructor(
    private readonly installation: Observable<Installation>,
    private readonly clock: ServerClock,
  ) {
    const onUnauthorized = (): void => this.isRevoked.set(true);
    this.socket = createSocketClient<RecorderProtocol>({
      url: location.origin,
      onConnectionChange: (isConnected) => this.handleConnectionChange(isConnected),
      onUnauthorized,
    });
    const http = createPageClient(installation.get().token, onUnauthorized);
    this.api = createRecorderApi(this.socket, http);
  }

  connect(handlers: ConnectionHandlers): void {
    this.handlers = handlers;
    this.socket.on('workstation', (workstation) => this.updateInstallation({ workstation }));
    this.socket.on('account', (account) => this.updateInstallation({ account }));
    this.socket.on('command', async (command) => {
      // A command's times are the server's, and commands are redelivered right on connect.
      await this.isClockMeasured.waitUntil(Boolean);
      handlers.onCommand(command);
    });
    this.socket.connect({ token: this.installation.get().token });
    setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  /** A failure is left to the next heartbeat. */
  sendState(): void {
    if (!this.handlers || !this.isConnected.get()) return;
    this.socket
      .request('recorder:state', this.handlers.getState())
      .then((session) => this.updateInstallation(session), console.warn);
  }

  private handleConnectionChange(isConnected: boolean): void {
    this.isClockMeasured.set(false);
    // The clock request goes first, ahead of the queued reports that would delay its reply.
    if (isConnected) void this.measureClock();
    this.isConnected.set(isConnected);
    this.sendState();
  }

  private sendHeartbeat(): void {
    if (this.isConnected.get()) void this.measureClock();
    else this.clock.followPcClock();
    this.sendState();
  }

  private async measureClock(): Promise<void> {
    const sentAt = getLocalTime();
    await this.socket
      .request('clock', {})
      .then(
        ({ serverTime }) => this.clock.addSample(Date.parse(serverTime), sentAt, getLocalTime()),
        console.warn,
      );
    this.isClockMeasured.set(true);
  }

  private updateInstallation(changes: Partial<Schemas['RecorderSession']>): void {
    const current = this.installation.get();
    this.installation.set({
      token: current.token,
      account: changes.account ?? current.account,
      workstation: pickLatest(current.workstation, changes.workstation ?? current.workstation),
    });
  }
}
