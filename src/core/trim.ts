/** The strictest marketplace (Shopee) takes a video of at most one minute. */
const MAX_TRIM_LENGTH_SEC = 60;
const MIN_TRIM_LENGTH_SEC = 1;

/** A part of a video, in whole seconds. */
export interface TrimRange {
  startSec: number;
  endSec: number;
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the latest end that a range can have in a video of `durationSec`. */
export function getMaxTrimEnd(durationSec: number): number {
  return Math.max(MIN_TRIM_LENGTH_SEC, Math.floor(durationSec));
}

/** Returns the longest range from the start, where the label is shown. */
export function getDefaultTrim(durationSec: number): TrimRange {
  return { startSec: 0, endSec: Math.min(MAX_TRIM_LENGTH_SEC, getMaxTrimEnd(durationSec)) };
}

/** Moves the start to `positionSec`, and the end only as far as the length limits require. */
export function moveTrimStart(
  range: TrimRange,
  positionSec: number,
  durationSec: number,
): TrimRange {
  const startSec = clamp(
    Math.round(positionSec),
    0,
    getMaxTrimEnd(durationSec) - MIN_TRIM_LENGTH_SEC,
  );
  const endSec = clamp(
    range.endSec,
    startSec + MIN_TRIM_LENGTH_SEC,
    startSec + MAX_TRIM_LENGTH_SEC,
  );
  return { startSec, endSec };
}

/** Moves the end to `positionSec`, and the start only as far as the length limits require. */
export function moveTrimEnd(range: TrimRange, positionSec: number, durationSec: number): TrimRange {
  const endSec = clamp(Math.round(positionSec), MIN_TRIM_LENGTH_SEC, getMaxTrimEnd(durationSec));
  const startSec = clamp(
    range.startSec,
    endSec - MAX_TRIM_LENGTH_SEC,
    endSec - MIN_TRIM_LENGTH_SEC,
  );
  return { startSec, endSec };
}
