import { setTimeout as delay } from 'node:timers/promises';

import type { CommandType } from '@/api/types';
import { COMMAND_TYPES } from '@/core/commandTypes';

import { waitUntil } from '../../dev/stack/waitUntil';
import type { Phone } from './Phone';
import type { Random } from './Random';

const REPEATED_LABEL_PERCENT = 10;
const SHARED_LABEL_PERCENT = 10;
const STOP_PERCENT = 20;
/** A packer waits at this backlog, so that a busy machine slows the run instead of failing it. */
const MAX_BACKLOG_COUNT = 3;
const MAX_OUTAGE_BACKLOG_COUNT = 10;

interface Label {
  code: string;
  commandType: CommandType;
}

/** What the packer did, recorded independently of the app and the server. */
export interface ExpectedScan extends Label {
  eventId: string;
  scannedAt: number;
  /** When the packer pressed Stop or scanned the next label. */
  endedAt: number;
}

/** Scans labels on one phone at an irregular pace. */
export class Packer {
  readonly scans: ExpectedScan[] = [];
  isInOutage = false;

  constructor(
    private readonly phone: Phone,
    private readonly random: Random,
    private readonly options: { codePrefix: string; meanIntervalMs: number },
  ) {}

  async scanUntilAborted(signal: AbortSignal): Promise<void> {
    const { meanIntervalMs } = this.options;
    while (!signal.aborted) {
      await this.waitForPhone(signal);
      this.scanLabel(this.drawLabel());
      await delay(this.random.drawInteger(meanIntervalMs / 2, (meanIntervalMs * 3) / 2));
      if (this.random.drawBoolean(STOP_PERCENT)) await this.stopRecording(signal);
    }
    await this.stopRecording(signal);
  }

  /** Has no timeout of its own: the wait for recovery reports a backlog that never clears. */
  private waitForPhone(signal: AbortSignal): Promise<void> {
    const isReady = (): boolean => {
      const maxBacklogCount = this.isInOutage ? MAX_OUTAGE_BACKLOG_COUNT : MAX_BACKLOG_COUNT;
      const hasCapacity = this.phone.countBacklog() < maxBacklogCount;
      return this.phone.isRunning && (hasCapacity || signal.aborted);
    };
    return waitUntil('the phone can take a scan', isReady, Infinity);
  }

  private scanLabel(label: Label): void {
    this.endLastScan();
    const scannedAt = Date.now();
    const eventId = this.phone.submitScan(label.code, label.commandType);
    this.scans.push({ ...label, eventId, scannedAt, endedAt: Infinity });
  }

  private async stopRecording(signal: AbortSignal): Promise<void> {
    await this.waitForPhone(signal);
    this.endLastScan();
    this.phone.stopRecording();
  }

  private endLastScan(): void {
    const lastScan = this.scans.at(-1);
    if (lastScan) lastScan.endedAt = Math.min(lastScan.endedAt, Date.now());
  }

  private drawLabel(): Label {
    const scanIndex = this.scans.length;
    if (scanIndex > 0 && this.random.drawBoolean(REPEATED_LABEL_PERCENT)) {
      const { code, commandType } = this.random.drawItem(this.scans.slice(-3));
      return { code: code.toLowerCase(), commandType };
    }
    // Packers reach the same index at about the same time, so these scans race for the verdict.
    if (this.random.drawBoolean(SHARED_LABEL_PERCENT)) {
      return { code: `SHARED-${scanIndex}`, commandType: this.random.drawItem(COMMAND_TYPES) };
    }
    return { code: `${this.options.codePrefix}-${scanIndex}`, commandType: 'new_packing' };
  }
}
