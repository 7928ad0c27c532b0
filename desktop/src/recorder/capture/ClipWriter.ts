import { writeBytes } from '../clips/clipFiles';
import { encodeRecord } from '../clips/packetLog';
import type { BufferedPacket } from './PacketBuffer';

export interface ClipWriterListener {
  onFirstWrite(): void;
  onError(error: unknown): void;
}

/** Appends the packets of one capture session to a clip's packet log. */
export class ClipWriter {
  private size = 0;
  private sessionId: number | null = null;
  private hasFailed = false;

  constructor(
    private readonly file: FileSystemSyncAccessHandle,
    private readonly listener: ClipWriterListener,
  ) {}

  append(packet: BufferedPacket): void {
    this.sessionId ??= packet.sessionId;
    if (this.hasFailed || packet.sessionId !== this.sessionId) return;
    const record = encodeRecord(packet);
    try {
      writeBytes(this.file, record, this.size);
    } catch (error) {
      this.hasFailed = true;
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
