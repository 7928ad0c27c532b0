export const FRAME_RATE = 15;

export const QUALITY_PRESETS = {
  '720p': { width: 1280, height: 720, bitrate: 1_500_000 },
  '1080p': { width: 1920, height: 1080, bitrate: 3_000_000 },
} as const;

export type Quality = keyof typeof QUALITY_PRESETS;

/** H.264 High profile, level 4.0, which covers 1080p. */
export const H264_CODEC = 'avc1.640028';

export function createEncoderConfig(
  width: number,
  height: number,
  bitrate: number,
): VideoEncoderConfig {
  return {
    codec: H264_CODEC,
    // H.264 with 4:2:0 chroma needs even dimensions.
    width: width - (width % 2),
    height: height - (height % 2),
    bitrate,
    framerate: FRAME_RATE,
    // Annex B repeats the parameter sets in each key frame, so a clip can start at any of them.
    avc: { format: 'annexb' },
  };
}
