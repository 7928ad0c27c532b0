import { parseCheckInUrl } from '@/core/checkIn';

/**
 * Opens Check-in when the phone's own camera app reads a workstation's QR code. The code isn't
 * used, because a link from anywhere must not change the pairing.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return parseCheckInUrl(path) === null ? path : '/check-in';
}
