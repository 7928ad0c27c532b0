import { FRAME_RATE } from '../capture/quality';
import type { PacketInfo } from './packetLog';

/** A longer stretch without a frame means that part of the packing is missing. */
const MAX_GAP_MS = 1500;
const NOMINAL_FRAME_DURATION_MS = 1000 / FRAME_RATE;

export interface Cut<Frame> {
  frames: { frame: Frame; startMs: number; durationMs: number }[];
  durationMs: number;
  hasGap: boolean;
}

/**
 * Selects the logged frames that belong to a clip and times them from its first frame. Returns
 * null if there is none, or if the last one precedes `scannedAt` by more than `MAX_GAP_MS`.
 */
export function cutClip<Frame extends Pick<PacketInfo, 'capturedAt'>>(
  loggedFrames: readonly Frame[],
  scannedAt: number,
  endsAt: number,
): Cut<Frame> | null {
  const frames = loggedFrames.filter(({ capturedAt }) => capturedAt <= endsAt);
  const first = frames[0];
  const last = frames.at(-1);
  if (!first || !last || last.capturedAt < scannedAt - MAX_GAP_MS) return null;

  const videoEndsAt = last.capturedAt + NOMINAL_FRAME_DURATION_MS;
  const timesAfterScan = frames.map(({ capturedAt }) => capturedAt).filter((at) => at > scannedAt);
  return {
    frames: frames.map((frame, index) => ({
      frame,
      startMs: frame.capturedAt - first.capturedAt,
      durationMs: (frames[index + 1]?.capturedAt ?? videoEndsAt) - frame.capturedAt,
    })),
    durationMs: videoEndsAt - first.capturedAt,
    hasGap: [...timesAfterScan, endsAt].some(
      (time, index) => time - (timesAfterScan[index - 1] ?? scannedAt) > MAX_GAP_MS,
    ),
  };
}
