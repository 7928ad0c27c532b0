/**
 * Returns `timeZone` if this device knows it. An old one lacks newer names, such as `Europe/Kyiv`;
 * the result is then undefined, which selects the device's own zone in `Intl` and `TZDate`.
 */
export function resolveTimeZone(timeZone: string): string | undefined {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone }).format(0);
    return timeZone;
  } catch {
    return undefined;
  }
}
