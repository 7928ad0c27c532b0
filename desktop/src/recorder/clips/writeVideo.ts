import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import {
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';

import { H264_CODEC } from '../capture/quality';
import { openClipFile, writeBytes } from './clipFiles';
import { cutClip, type Cut } from './cut';
import { readEntryData, readLogEntries, type LogEntry, type LogFile } from './packetLog';

const HASH_BLOCK_SIZE = 1024 * 1024;

interface WrittenVideo {
  durationMs: number;
  hasGap: boolean;
  sha256: string;
}

/**
 * Copies a clip's logged packets into a fast-start MP4 and flushes it to disk. Returns null, and
 * writes nothing, if the log has no footage of the scan. Safe to repeat after a crash.
 */
export async function writeVideo(
  eventId: string,
  scannedAt: number,
  endsAt: number,
): Promise<WrittenVideo | null> {
  const log = await openClipFile(eventId, 'log');
  let video: FileSystemSyncAccessHandle | undefined;
  try {
    const cut = cutClip(readLogEntries(log), scannedAt, endsAt);
    if (!cut) return null;
    video = await openClipFile(eventId, 'mp4');
    video.truncate(0);
    await muxMp4(log, cut, video);
    video.flush();
    return { durationMs: cut.durationMs, hasGap: cut.hasGap, sha256: hashFile(video) };
  } catch (error) {
    // Frees the space for the clip that is recording; the log still holds the footage.
    video?.truncate(0);
    throw error;
  } finally {
    video?.close();
    log.close();
  }
}

async function muxMp4(
  log: LogFile,
  cut: Cut<LogEntry>,
  video: FileSystemSyncAccessHandle,
): Promise<void> {
  const sink = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) => writeBytes(video, data, position),
  });
  const output = new Output({
    // Reserving the index's space gives fast start without holding the clip in memory.
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new StreamTarget(sink),
  });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { maximumPacketCount: cut.frames.length });
  await output.start();
  for (const { frame, startMs, durationMs } of cut.frames) {
    const type = frame.isKey ? 'key' : 'delta';
    await source.add(
      new EncodedPacket(readEntryData(log, frame), type, startMs / 1000, durationMs / 1000),
      { decoderConfig: { codec: H264_CODEC, codedWidth: frame.width, codedHeight: frame.height } },
    );
  }
  await output.finalize();
}

/** Hashes in blocks; `crypto.subtle` would need the whole file in memory. */
function hashFile(file: FileSystemSyncAccessHandle): string {
  const hash = sha256.create();
  const block = new Uint8Array(HASH_BLOCK_SIZE);
  const size = file.getSize();
  for (let offset = 0; offset < size; offset += HASH_BLOCK_SIZE) {
    hash.update(block.subarray(0, file.read(block, { at: offset })));
  }
  return bytesToHex(hash.digest());
}
