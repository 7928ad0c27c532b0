/** A camera whose every frame shows its own number, in binary, across the top of the picture. */

import type { Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const FRAME_RATE = 15;
const BIT_COUNT = 10;
/** The counter takes the top eighth of the picture. */
const HEIGHT_DIVISOR = 8;
const WHITE_THRESHOLD = 128;

interface CounterFormat {
  width: number;
  height: number;
  /** The counter wraps to 0 after this many frames. At most 1024. */
  frameCount: number;
}

export async function runFfmpeg(commandArguments: string[]): Promise<Buffer> {
  const options = { encoding: 'buffer', maxBuffer: Infinity } as const;
  const allArguments = ['-v', 'error', '-xerror', ...commandArguments];
  return (await promisify(execFile)('ffmpeg', allArguments, options)).stdout;
}

/** Writes a Y4M file. Its moving pattern and noise make the encoder use its whole bitrate. */
export async function writeCounterVideo(filePath: string, format: CounterFormat): Promise<void> {
  const { width, height, frameCount } = format;
  const box = `drawbox=y=0:h=ih/${HEIGHT_DIVISOR}:t=fill`;
  const bits = Array.from(
    { length: BIT_COUNT },
    (_, bit) =>
      `${box}:x=iw*${bit}/${BIT_COUNT}:w=iw/${BIT_COUNT}:c=white:enable='bitand(n,${2 ** bit})'`,
  );
  const filters = ['noise=alls=6:allf=t', `${box}:c=black`, ...bits].join(',');
  await runFfmpeg([
    ...['-f', 'lavfi', '-i', `testsrc2=${width}x${height}:${FRAME_RATE},${filters}`],
    ...['-frames:v', String(frameCount), '-pix_fmt', 'yuv420p', '-y', filePath],
  ]);
}

function decodeCounter(grayLevels: number[]): number {
  return grayLevels.reduce((sum, level, bit) => sum + (level > WHITE_THRESHOLD ? 2 ** bit : 0), 0);
}

/** Decodes a whole video and returns each frame's number. Rejects on any decoding error. */
export async function readVideoCounters(videoUrl: string): Promise<number[]> {
  const pixels = await runFfmpeg([
    ...['-i', videoUrl, '-fps_mode', 'passthrough', '-enc_time_base', '1:90000'],
    ...['-vf', `crop=iw:ih/${HEIGHT_DIVISOR}:0:0,scale=${BIT_COUNT}:1:flags=area`],
    ...['-pix_fmt', 'gray', '-f', 'rawvideo', 'pipe:'],
  ]);
  return Array.from({ length: pixels.length / BIT_COUNT }, (_, index) =>
    decodeCounter([...pixels.subarray(index * BIT_COUNT, (index + 1) * BIT_COUNT)]),
  );
}

/** Returns the number of the frame that the recorder's preview is showing. */
export async function readPreviewCounter(page: Page): Promise<number> {
  const grayLevels = await page.getByLabel('Camera picture').evaluate(
    (video: HTMLVideoElement, { bitCount, heightDivisor }) => {
      const context = new OffscreenCanvas(bitCount, 1).getContext('2d');
      if (!context) throw new Error('OffscreenCanvas has no 2d context');
      const { videoWidth, videoHeight } = video;
      context.drawImage(video, 0, 0, videoWidth, videoHeight / heightDivisor, 0, 0, bitCount, 1);
      return [...context.getImageData(0, 0, bitCount, 1).data].filter((_, at) => at % 4 === 0);
    },
    { bitCount: BIT_COUNT, heightDivisor: HEIGHT_DIVISOR },
  );
  return decodeCounter(grayLevels);
}

/** Returns how many frames `later` is after `earlier`; negative if it is before. */
export function getFrameDistance(earlier: number, later: number, frameCount: number): number {
  return ((later - earlier + 1.5 * frameCount) % frameCount) - frameCount / 2;
}

/** Counts the camera frames that are in none of `clips`, which are consecutive and may overlap. */
export function countLostFrames(clips: number[][], frameCount: number): number {
  const counters = clips.flat();
  const filmedFrames = new Set<number>();
  let frameIndex = 0;
  counters.forEach((counter, index) => {
    frameIndex += getFrameDistance(counters[index - 1] ?? counter, counter, frameCount);
    filmedFrames.add(frameIndex);
  });
  return Math.max(...filmedFrames) - Math.min(...filmedFrames) + 1 - filmedFrames.size;
}
