/**
 * Returns the time on the recorder's own timeline, in epoch milliseconds. It is monotonic, and the
 * page and its workers share it, so a change of the PC's clock can't reorder frames or scans.
 */
export function getLocalTime(): number {
  return performance.timeOrigin + performance.now();
}
