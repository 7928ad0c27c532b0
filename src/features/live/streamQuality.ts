export interface StreamQuality {
  level: 'good' | 'fair' | 'poor';
  /** The picture's shorter side in pixels: the 720 of "720p". */
  resolution: number;
}

/** The fields in use of WebRTC's `outbound-rtp` and `remote-inbound-rtp` statistics. */
interface RtpStats {
  type: string;
  frameWidth?: number;
  frameHeight?: number;
  framesPerSecond?: number;
  fractionLost?: number;
  roundTripTime?: number;
}

/** Best first. The camera is asked for 720p at 15 frames a second. */
const THRESHOLDS = [
  { level: 'good', minFrameRate: 8, maxFractionLost: 0.03, maxRoundTripSec: 0.25 },
  { level: 'fair', minFrameRate: 4, maxFractionLost: 0.1, maxRoundTripSec: 0.6 },
] as const;

/** Returns null until the desktop has reported on its first frames. */
export function getStreamQuality(stats: RtpStats[]): StreamQuality | null {
  const sent = stats.find(({ type }) => type === 'outbound-rtp');
  const received = stats.find(({ type }) => type === 'remote-inbound-rtp');
  if (!sent?.frameWidth || !sent.frameHeight || !received) {
    return null;
  }

  const threshold = THRESHOLDS.find(
    ({ minFrameRate, maxFractionLost, maxRoundTripSec }) =>
      (sent.framesPerSecond ?? 0) >= minFrameRate &&
      (received.fractionLost ?? 0) <= maxFractionLost &&
      (received.roundTripTime ?? 0) <= maxRoundTripSec,
  );
  return {
    level: threshold?.level ?? 'poor',
    resolution: Math.min(sent.frameWidth, sent.frameHeight),
  };
}
