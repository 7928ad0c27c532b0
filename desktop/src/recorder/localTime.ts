let alignmentMs = 0;

/**
 * Returns the time on the recorder's own timeline, in epoch milliseconds. It is monotonic, and the
 * page and its workers share it, so a change of the PC's clock can't reorder frames or scans.
 */
export function getLocalTime(): number {
  return performance.timeOrigin + performance.now() + alignmentMs;
}

/** Returns local time minus the PC's clock. */
export function getPcClockOffsetMs(): number {
  return getLocalTime() - Date.now();
}

/**
 * Puts a worker on the page's timeline, given the page's `getPcClockOffsetMs()`. Their time origins
 * disagree if the PC slept or its clock changed between their starts, as in a tab that waited.
 */
export function alignLocalTime(pageClockOffsetMs: number): void {
  alignmentMs += pageClockOffsetMs - getPcClockOffsetMs();
}
