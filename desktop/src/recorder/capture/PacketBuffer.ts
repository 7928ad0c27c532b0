import type { Packet } from '../clips/packetLog';

export const PRE_ROLL_MS = 3000;
/** Covers the 2 minutes that a scan can wait in a phone's outbox, plus delivery and pre-roll. */
export const BUFFER_DURATION_MS = 150_000;

export interface BufferedPacket extends Packet {
  /** Identifies one run of the camera and encoder. Packets of two runs can't share a file. */
  sessionId: number;
}

/** The most recent encoded frames, oldest first. */
export class PacketBuffer {
  private packets: BufferedPacket[] = [];

  append(packet: BufferedPacket): void {
    this.packets.push(packet);
    if (!packet.isKey) return;
    const expiryTime = packet.capturedAt - BUFFER_DURATION_MS;
    const firstRetainedIndex = findKeyIndex(this.packets, expiryTime);
    this.packets.splice(0, firstRetainedIndex);
  }

  /**
   * Returns the buffered part of a clip: from the key frame before its pre-roll to the end of the
   * session that filmed `scannedAt`, or of the first session after it.
   */
  selectClipPackets(scannedAt: number, activeSessionId: number | null): BufferedPacket[] {
    const firstPacketOfScan = this.packets.find(({ capturedAt }) => capturedAt >= scannedAt);
    const sessionId = firstPacketOfScan?.sessionId ?? activeSessionId;
    const sessionPackets = this.packets.filter((packet) => packet.sessionId === sessionId);
    return sessionPackets.slice(findKeyIndex(sessionPackets, scannedAt - PRE_ROLL_MS));
  }
}

/** Returns the index of the last key frame at or before `time`, or 0, which is always one. */
function findKeyIndex(packets: BufferedPacket[], time: number): number {
  const index = packets.findLastIndex(({ isKey, capturedAt }) => isKey && capturedAt <= time);
  return Math.max(index, 0);
}
