import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { isRetryableError } from '@/api/errors';
import { createSocketClient, type SocketClient } from '@/api/socketClient';
import type { RecorderProtocol } from '@/api/socketProtocol';
import type { CommandType, RecorderCommand, Schemas, WorkstationFault } from '@/api/types';

import { waitUntil } from '../stack/waitUntil';
import { createApiClient, createCheckInCode } from '../stack/Warehouse';

const HEARTBEAT_INTERVAL_MS = 30_000;
const RETRY_DELAY_MS = 200;

export interface FakeRecorderOptions {
  acknowledgementDelayMs?: number;
  /** Stays online but ignores every command. */
  isSilent?: boolean;
  /** An MP4 file to upload for each saved scan. */
  video?: Buffer;
}

/** Speaks the recorder's protocol to a real server, without a camera. */
export class FakeRecorder {
  readonly commands: RecorderCommand[] = [];
  isConnected = false;

  private readonly socket: SocketClient<RecorderProtocol>;
  private readonly handledCommands = new Set<string>();
  private readonly openEventIds = new Set<string>();
  private openScan: { eventId: string; scannedAt: number } | null = null;
  private latestScannedAt = 0;
  private fault: WorkstationFault | null = null;
  private reportQueue: Promise<unknown> = Promise.resolve();
  private uploadQueue: Promise<unknown> = Promise.resolve();
  private heartbeatTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly url: string,
    readonly credentials: { token: string },
    public options: FakeRecorderOptions = {},
  ) {
    this.socket = createSocketClient<RecorderProtocol>({
      url,
      onUnauthorized: () => this.disconnect(),
      onConnectionChange: (isConnected) => {
        this.isConnected = isConnected;
        if (isConnected) void this.reportState();
      },
    });
    this.socket.on('command', (command) => this.handleCommand(command));
  }

  async connect(): Promise<this> {
    this.heartbeatTimer = setInterval(() => void this.reportState(), HEARTBEAT_INTERVAL_MS);
    this.socket.connect({ token: this.credentials.token });
    await waitUntil('FakeRecorder is connected', () => this.isConnected);
    return this;
  }

  disconnect(): void {
    clearInterval(this.heartbeatTimer);
    this.heartbeatTimer = undefined;
    this.socket.disconnect();
  }

  createCheckInCode(): Promise<string> {
    return createCheckInCode(this.url, this.credentials);
  }

  /** Scans `code` on the desktop, and returns the event's id. */
  async scanCode(code: string, commandType: CommandType = 'new_packing'): Promise<string> {
    const eventId = randomUUID();
    void this.enqueue(() => this.socket.request('scan', { eventId, code, commandType }));
    await this.startRecording(eventId, Date.now());
    return eventId;
  }

  setFault(fault: WorkstationFault | null): Promise<unknown> {
    this.fault = fault;
    return this.reportState();
  }

  reportStatus(report: Schemas['StatusReport']): Promise<unknown> {
    return this.enqueue(() => this.socket.request('status', report));
  }

  /** Ends the open recording, if any, and resolves once it is saved and uploaded. */
  async stopRecording(stoppedAt = Date.now()): Promise<void> {
    if (!this.openScan) return;
    const { eventId, scannedAt } = this.openScan;
    this.openScan = null;
    await this.saveClip(eventId, stoppedAt - scannedAt);
  }

  private async saveClip(eventId: string, durationMs: number): Promise<void> {
    const videoDurationSec = Math.max(1, Math.round(durationMs / 1000));
    await this.reportStatus({ eventId, status: 'saved', videoDurationSec });
    this.openEventIds.delete(eventId);
    const { video } = this.options;
    if (!video) return;
    // As on the real recorder, an upload never delays a report.
    this.uploadQueue = this.uploadQueue.then(() =>
      this.sendWithRetries(() => this.uploadVideo(eventId, video)),
    );
    await this.uploadQueue;
  }

  private handleCommand(command: RecorderCommand): void {
    const { type, eventId, scannedAt, stoppedAt } = command;
    if (this.handledCommands.has(`${type}:${eventId}`)) return;
    this.commands.push(command);
    if (this.options.isSilent) return;

    if (!this.handledCommands.has(`scan:${eventId}`)) {
      const { acknowledgementDelayMs } = this.options;
      // Like the real recorder, it omits `acknowledged` when `recording` follows at once.
      if (acknowledgementDelayMs) {
        void this.enqueue(() => delay(acknowledgementDelayMs));
        void this.reportStatus({ eventId, status: 'acknowledged' });
      }
      void this.startRecording(eventId, Date.parse(scannedAt));
    }
    if (stoppedAt && this.openScan?.eventId === eventId) {
      void this.stopRecording(Date.parse(stoppedAt));
    }
    this.handledCommands.add(`scan:${eventId}`).add(`${type}:${eventId}`);
  }

  private startRecording(eventId: string, scannedAt: number): Promise<unknown> {
    const report = this.reportStatus({ eventId, status: 'recording' });
    this.openEventIds.add(eventId);
    if (scannedAt < this.latestScannedAt) {
      // A redelivered scan doesn't interrupt a newer one.
      void this.saveClip(eventId, this.latestScannedAt - scannedAt);
    } else {
      void this.stopRecording(scannedAt);
      this.openScan = { eventId, scannedAt };
      this.latestScannedAt = scannedAt;
    }
    return report;
  }

  private reportState(): Promise<unknown> {
    return this.enqueue(() =>
      this.socket.request('recorder:state', {
        fault: this.fault,
        openEventIds: [...this.openEventIds],
      }),
    );
  }

  private uploadVideo(eventId: string, video: Buffer): Promise<unknown> {
    const sha256 = createHash('sha256').update(video).digest('hex');
    return createApiClient(this.url, this.credentials.token).put(`/scans/${eventId}/video`, video, {
      headers: { 'Content-Type': 'video/mp4', 'X-Content-SHA256': sha256 },
    });
  }

  /** Sends after every earlier report. */
  private enqueue(send: () => Promise<unknown>): Promise<unknown> {
    this.reportQueue = this.reportQueue.then(() => this.sendWithRetries(send));
    return this.reportQueue;
  }

  /** Retries until the server answers or `disconnect` is called. */
  private async sendWithRetries(send: () => Promise<unknown>): Promise<unknown> {
    while (this.heartbeatTimer) {
      try {
        return await send();
      } catch (error) {
        if (!isRetryableError(error)) throw error;
        await delay(RETRY_DELAY_MS);
      }
    }
  }
}
