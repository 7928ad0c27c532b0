import type { Summary } from '../api/types';

type Bucket = Summary['buckets'][number];

/** A shift's length in hours, so that a quiet morning isn't drawn as a few very wide bars. */
const MIN_BUCKET_COUNT = 8;

/** The parts of a bar from bottom to top. `color` names a design token. */
export const CHART_SERIES = [
  { name: 'withVideo', color: 'textPrimary', getCount: (bucket) => bucket.videoCount },
  { name: 'noVideo', color: 'errorIndicator', getCount: (bucket) => bucket.missingVideoCount },
  {
    name: 'inProgress',
    color: 'controlBorder',
    getCount: (bucket) => bucket.scanCount - bucket.videoCount - bucket.missingVideoCount,
  },
] as const satisfies { name: string; color: string; getCount: (bucket: Bucket) => number }[];

/**
 * Returns the percentage of finished scans that have a complete video, or null if none has
 * finished. It is rounded down to one decimal, so that 100 means that no video is missing.
 */
export function getVideoPercentage({
  videoCount,
  missingVideoCount,
}: Pick<Bucket, 'videoCount' | 'missingVideoCount'>): number | null {
  const finishedCount = videoCount + missingVideoCount;
  return finishedCount === 0 ? null : Math.floor((videoCount * 1000) / finishedCount) / 10;
}

/** Drops the empty hours before the first scan and after the last. A week keeps all its days. */
export function getVisibleBuckets(buckets: Bucket[]): Bucket[] {
  const activeIndexes = buckets.flatMap(({ scanCount }, index) => (scanCount > 0 ? [index] : []));
  const latestStartIndex = Math.max(0, buckets.length - MIN_BUCKET_COUNT);
  const startIndex = Math.min(activeIndexes[0] ?? 0, latestStartIndex);
  const endIndex = Math.max((activeIndexes.at(-1) ?? 0) + 1, startIndex + MIN_BUCKET_COUNT);
  return buckets.slice(startIndex, endIndex);
}
