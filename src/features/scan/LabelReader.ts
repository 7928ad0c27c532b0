import type { CommandType } from '@/api/types';
import { parseCheckInUrl } from '@/core/checkIn';
import { getCodeKey, normalizeCode, parseCode } from '@/core/code';
import type { Barcode } from '@/features/scanner/barcode';

import { isStrayBarcode } from './strayBarcodes';

/** The minimum time between two scans, and the time after which an unseen code is out of view. */
const READ_WINDOW_MS = 1500;
/** The time for which a label must be unseen before another code can be accepted. */
const LABEL_GAP_MS = 500;
export const HEARTBEAT_INTERVAL_MS = 200;
/** A heartbeat that is later than this means that the JavaScript thread was blocked. */
const MAX_HEARTBEAT_DELAY_MS = 200;

/** `offer` asks the packer to confirm the code; `refuse` is for a code that fails `parseCode`. */
type ReadDecision = { type: 'ignore' } | { type: 'accept' | 'offer' | 'refuse'; code: string };

interface ReadContext {
  now: number;
  commandType: CommandType;
  openScanCode: string | null;
}

/** One uninterrupted appearance of a code in front of the camera. */
interface Sighting {
  firstSeenAt: number;
  lastSeenAt: number;
  /** The code belongs to an earlier label that was scanned. */
  isScanned: boolean;
  /** The code was offered or refused, which happens once per sighting. */
  isReported: boolean;
}

interface Label {
  acceptedKey: string;
  acceptedAt: number;
  commandType: CommandType;
  /** The accepted code, and each code seen between two reads of it. */
  keys: Set<string>;
  lastSeenAt: number;
  /** The codes read since the accepted code was last read, with the time of their first read. */
  interveningKeys: Map<string, number>;
}

const IGNORE: ReadDecision = { type: 'ignore' };

/** Reduces the camera's stream of reads to one scan per label. */
export class LabelReader {
  private readonly sightings = new Map<string, Sighting>();
  private label: Label | null = null;
  private pausedAt: number | null = null;
  private lastHeartbeatAt: number | null = null;

  read(barcode: Barcode, context: ReadContext): ReadDecision {
    const { now } = context;
    const code = normalizeCode(barcode.text);
    if (parseCheckInUrl(code) !== null) return IGNORE;

    this.resume(now);
    this.excludeStall(now);
    const key = getCodeKey(code);
    const sighting = this.recordSighting(key, now);
    const { label } = this;
    const unseenMs = label ? now - label.lastSeenAt : Infinity;
    const report = (type: 'offer' | 'refuse'): ReadDecision => {
      if (sighting.isReported) return IGNORE;
      sighting.isReported = true;
      return { type, code };
    };

    if (label?.keys.has(key) && unseenMs < READ_WINDOW_MS) {
      label.lastSeenAt = now + (barcode.throttleMs ?? 0);
      return this.readLabelCode(label, key, context) ? report('offer') : IGNORE;
    }
    if (sighting.isScanned) return IGNORE;

    if (!parseCode(code).isValid) {
      // Many labels carry an oversized 2D code beside the tracking code, which gets time to be read.
      const isAlone = Math.min(unseenMs, now - sighting.firstSeenAt) >= LABEL_GAP_MS;
      return isAlone ? report('refuse') : IGNORE;
    }
    if (isStrayBarcode({ ...barcode, text: code }, context.openScanCode)) {
      return unseenMs >= LABEL_GAP_MS ? report('offer') : IGNORE;
    }
    if (label && (unseenMs < LABEL_GAP_MS || now - label.acceptedAt < READ_WINDOW_MS)) {
      // A code that every label carries, such as a sorting code, can hide the change of parcel.
      return trackInterveningKey(label, key, now) >= READ_WINDOW_MS ? report('offer') : IGNORE;
    }
    this.accept(code, context);
    return { type: 'accept', code };
  }

  /** Starts a new label. Call it for a code that the packer typed or confirmed. */
  accept(code: string, { now, commandType }: Omit<ReadContext, 'openScanCode'>): void {
    this.excludeStall(now);
    for (const [key, sighting] of this.sightings) {
      if (this.label?.keys.has(key)) sighting.isScanned = true;
    }
    const acceptedKey = getCodeKey(code);
    this.sightings.delete(acceptedKey);
    this.label = {
      acceptedKey,
      acceptedAt: now,
      commandType,
      keys: new Set([acceptedKey]),
      lastSeenAt: now,
      interveningKeys: new Map(),
    };
  }

  /** Marks the start of a period without reads, during which no code goes out of view. */
  pause(now: number): void {
    this.excludeStall(now);
    this.pausedAt ??= now;
    this.lastHeartbeatAt = null;
  }

  resume(now: number): void {
    const { pausedAt, sightings } = this;
    if (pausedAt === null) return;
    for (const entry of this.listSeenEntries()) {
      if (pausedAt - entry.lastSeenAt < READ_WINDOW_MS) entry.lastSeenAt = now;
    }
    for (const sighting of sightings.values()) sighting.isReported = false;
    this.pausedAt = null;
  }

  /** Call it every `HEARTBEAT_INTERVAL_MS`, so that a stall can be told from an empty view. */
  recordHeartbeat(now: number): void {
    this.excludeStall(now);
    if (this.pausedAt === null) this.lastHeartbeatAt = now;
  }

  /**
   * Doesn't count the time by which a heartbeat is overdue as time out of view. Reads call it too,
   * because one that was queued during the stall can run before the heartbeat.
   */
  private excludeStall(now: number): void {
    if (this.lastHeartbeatAt === null) return;
    const stallMs = now - this.lastHeartbeatAt - HEARTBEAT_INTERVAL_MS;
    this.lastHeartbeatAt = now;
    if (stallMs <= MAX_HEARTBEAT_DELAY_MS) return;
    for (const entry of this.listSeenEntries()) entry.lastSeenAt += stallMs;
  }

  private listSeenEntries(): (Label | Sighting)[] {
    const sightings = [...this.sightings.values()];
    return this.label ? [this.label, ...sightings] : sightings;
  }

  private recordSighting(key: string, now: number): Sighting {
    for (const [seenKey, { lastSeenAt }] of this.sightings) {
      if (now - lastSeenAt >= READ_WINDOW_MS) this.sightings.delete(seenKey);
    }
    const sighting = this.sightings.get(key) ?? {
      firstSeenAt: now,
      lastSeenAt: now,
      isScanned: false,
      isReported: false,
    };
    sighting.lastSeenAt = now;
    this.sightings.set(key, sighting);
    return sighting;
  }

  /** Records a read of a code on `label`, and tells whether the packer may want to scan it. */
  private readLabelCode(label: Label, key: string, { now, commandType }: ReadContext): boolean {
    if (key !== label.acceptedKey) {
      const durationMs = trackInterveningKey(label, key, now);
      return durationMs >= READ_WINDOW_MS && label.interveningKeys.size === 1;
    }
    for (const interveningKey of label.interveningKeys.keys()) label.keys.add(interveningKey);
    label.interveningKeys.clear();
    return commandType !== label.commandType;
  }
}

/** Returns the time for which `key` has been read without a read of the accepted code. */
function trackInterveningKey(label: Label, key: string, now: number): number {
  const firstReadAt = label.interveningKeys.get(key) ?? now;
  label.interveningKeys.set(key, firstReadAt);
  return now - firstReadAt;
}
