/**
 * The file that a clip is appended to while it records. Each record stands alone, so a log that a
 * crash cut at any byte is valid up to its last whole record. docs/recorder.md has the layout.
 */

const FORMAT_VERSION = 1;
const HEADER_SIZE = 18;

export interface PacketInfo {
  /** Local time. */
  capturedAt: number;
  isKey: boolean;
  width: number;
  height: number;
}

export interface Packet extends PacketInfo {
  /** One H.264 access unit in Annex B format. */
  data: Uint8Array;
}

export interface LogEntry extends PacketInfo {
  dataOffset: number;
  dataSize: number;
}

export type LogFile = Pick<FileSystemSyncAccessHandle, 'read' | 'getSize'>;

export function encodeRecord(packet: Packet): Uint8Array {
  const record = new Uint8Array(HEADER_SIZE + packet.data.byteLength);
  const header = new DataView(record.buffer);
  header.setUint8(0, FORMAT_VERSION);
  header.setUint8(1, Number(packet.isKey));
  header.setUint16(2, packet.width);
  header.setUint16(4, packet.height);
  header.setFloat64(6, packet.capturedAt);
  header.setUint32(14, packet.data.byteLength);
  record.set(packet.data, HEADER_SIZE);
  return record;
}

/** Lists the whole records. Stops at a truncated one, or at the zeros that a power cut leaves. */
export function readLogEntries(file: LogFile): LogEntry[] {
  const fileSize = file.getSize();
  const header = new DataView(new ArrayBuffer(HEADER_SIZE));
  const entries: LogEntry[] = [];
  let offset = 0;
  while (file.read(header, { at: offset }) === HEADER_SIZE) {
    const dataOffset = offset + HEADER_SIZE;
    const dataSize = header.getUint32(14);
    offset = dataOffset + dataSize;
    if (header.getUint8(0) !== FORMAT_VERSION || dataSize === 0 || offset > fileSize) break;
    entries.push({
      isKey: header.getUint8(1) === 1,
      width: header.getUint16(2),
      height: header.getUint16(4),
      capturedAt: header.getFloat64(6),
      dataOffset,
      dataSize,
    });
  }
  return entries;
}

export function readEntryData(file: LogFile, entry: LogEntry): Uint8Array {
  const data = new Uint8Array(entry.dataSize);
  file.read(data, { at: entry.dataOffset });
  return data;
}
