import type { Summary } from '../api/types';

type Bucket = Summary['buckets'][number];

/** A shift's length in hours, so that a quiet morning isn't drawn as a few very wide bars. */
const MIN_BUCKET_COUNT = 8;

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
