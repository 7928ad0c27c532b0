const UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];
const UNIT_STEP = 1000;

/** Formats `byteCount` as `8.4 MB` or `126 GB`, in the decimal units that disks are sold in. */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= UNIT_STEP && unitIndex < UNITS.length - 1) {
    value /= UNIT_STEP;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${UNITS[unitIndex]}`;
}
