import { isStorageFullError, openClipFile } from '../clips/clipFiles';
import type { ClipEnd, Interruption } from '../clips/timeline';
import { alignLocalTime, getLocalTime } from '../localTime';
import { Observable } from '../Observable';
import { CaptureSession, type SessionEndReason } from './CaptureSession';
import { ClipWriter } from './ClipWriter';
import { Overlay } from './Overlay';
import { loadOverlayFonts } from './overlayFonts';
import type { OverlaySettings } from './overlayText';
import { PacketBuffer } from './PacketBuffer';

export type WriteEvent = 'first_write' | Interruption;

/** Runs in a worker, which the browser doesn't throttle while the window is minimized. */
export class CaptureEngine {
  private readonly buffer = new PacketBuffer();
  private readonly writers = new Map<string, ClipWriter>();
  private readonly overlay: Overlay;
  /** No further packet will be older than this; infinite while no session can add one. */
  private readonly encodedUntil = new Observable(Infinity);
  private sessionCount = 0;
  private activeSessionId: number | null = null;
  private hasLoadedFonts = false;

  constructor(
    pageClockOffsetMs: number,
    overlaySettings: OverlaySettings,
    private readonly onWriteEvent: (eventId: string, event: WriteEvent) => void,
  ) {
    alignLocalTime(pageClockOffsetMs);
    this.overlay = new Overlay(overlaySettings);
  }

  setOverlaySettings(settings: OverlaySettings): void {
    this.overlay.settings = settings;
  }

  /** Encodes `frames` into the buffer and the open clips until the camera or encoder stops. */
  async runSession(
    frames: ReadableStream<VideoFrame>,
    bitrate: number,
    onFirstPacket: () => void,
  ): Promise<SessionEndReason> {
    if (!this.hasLoadedFonts) await loadOverlayFonts();
    this.hasLoadedFonts = true;
    const sessionId = ++this.sessionCount;
    const session = new CaptureSession(this.overlay, bitrate, (packet) => {
      if (this.activeSessionId !== sessionId) onFirstPacket();
      this.activeSessionId = sessionId;
      const bufferedPacket = { ...packet, sessionId };
      this.buffer.append(bufferedPacket);
      this.writers.forEach((writer) => writer.append(bufferedPacket));
      this.encodedUntil.set(packet.capturedAt);
    });
    this.encodedUntil.set(getLocalTime());
    const reason = await session.run(frames);
    this.activeSessionId = null;
    this.encodedUntil.set(Infinity);
    return reason;
  }

  /** Starts a clip's packet log with the buffered footage from its pre-roll onwards. */
  async openClip(eventId: string, scannedAt: number): Promise<void> {
    const onError = (error: unknown): void => {
      console.error(`Writing clip ${eventId} failed`, error);
      this.onWriteEvent(eventId, isStorageFullError(error) ? 'storage_full' : 'recorder_error');
    };
    const file = await openClipFile(eventId, 'log').catch(onError);
    if (!file) return;
    const writer = new ClipWriter(file, {
      onFirstWrite: () => this.onWriteEvent(eventId, 'first_write'),
      onSessionChange: () => this.onWriteEvent(eventId, 'camera_unavailable'),
      onError,
    });
    this.writers.set(eventId, writer);
    this.buffer
      .selectClipPackets(scannedAt, this.activeSessionId)
      .forEach((packet) => writer.append(packet));
  }

  /** Closes the log once the frames up to `end` have left the encoder, or at once after a fault. */
  async closeClip(eventId: string, end: ClipEnd): Promise<void> {
    if (!end.interruption) await this.encodedUntil.waitUntil((time) => time >= end.at);
    this.writers.get(eventId)?.close();
    this.writers.delete(eventId);
  }
}
