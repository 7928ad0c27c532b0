import type { Barcode } from '@/features/scanner/barcode';

const URL_PATTERN = /^([a-z][a-z0-9+.-]*:\/\/|www\.)/i;
/** GS1 application identifier 420: the destination's five- or nine-digit postal code. */
const ROUTING_CODE_PATTERN = /^420(\d{5}|\d{9})$/;

function isEan13Code(code: string): boolean {
  if (!/^\d{13}$/.test(code)) return false;
  const checksum = [...code].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return checksum % 10 === 0;
}

/**
 * Tells whether a barcode is unlikely to identify a parcel: a URL, a routing code, or a product's
 * EAN-13 that passes the camera while a parcel with another kind of code is being packed.
 */
export function isStrayBarcode({ text, isEan13 }: Barcode, openScanCode: string | null): boolean {
  if (isEan13) return openScanCode !== null && !isEan13Code(openScanCode);
  return URL_PATTERN.test(text) || ROUTING_CODE_PATTERN.test(text);
}
