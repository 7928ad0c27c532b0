import { writeBytes } from '../clips/clipFiles';
import { encodeRecord } from '../clips/packetLog';
import type { BufferedPacket } from './PacketBuffer';

interface ClipWriterListener {
  onFirstWrite(): void;
  /** Called when the camera has restarted, so that no further packet fits the clip. */
  onSessionChange(): void;
  onError(error: unknown): void;
}

/** Appends the packets of one capture session to a clip's packet log. */
export class ClipWriter {
  private size = 0;
  private sessionId: number | null = null;
  private hasEnded = false;

  constructor(
    private readonly file: FileSystemSyncAccessHandle,
    private readonly listener: ClipWriterListener,
  ) {}

  append(packet: BufferedPacket): void {
    this.sessionId ??= packet.sessionId;
    if (this.hasEnded) return;
    if (packet.sessionId !== this.sessionId) {
      this.hasEnded = true;
      this.listener.onSessionChange();
      return;
    }
    const record = encodeRecord(packet);
    try {
      writeBytes(this.file, record, this.size);
    } catch (error) {
      this.hasEnded = true;
      this.listener.onError(error);
      return;
    }
    if (this.size === 0) this.listener.onFirstWrite();
    this.size += record.byteLength;
  }

  close(): void {
    this.file.close();
  }
}
