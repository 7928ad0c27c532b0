const CHECK_IN_URL_PREFIX = 'packreel://check-in/';

/** Returns the text of the QR code that a workstation displays for `checkInCode`. */
export function formatCheckInUrl(checkInCode: string): string {
  return CHECK_IN_URL_PREFIX + checkInCode;
}

/** Returns the check-in code in `text`, or null if `text` isn't a check-in URL. */
export function parseCheckInUrl(text: string): string | null {
  return text.startsWith(CHECK_IN_URL_PREFIX) ? text.slice(CHECK_IN_URL_PREFIX.length) : null;
}
