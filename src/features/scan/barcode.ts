/** A barcode in a form that doesn't depend on the platform that decoded it. */
export interface Barcode {
  text: string;
  isEan13: boolean;
}

/** The fields of expo-camera's `BarcodeScanningResult` that identify a barcode. */
interface CameraResult {
  type: string;
  data: string;
  raw?: string;
}

const EAN_13_LENGTH = 13;
const EAN_13_TYPES = ['ean13', 'upc_a'];
const URL_PATTERN = /^([a-z][a-z0-9+.-]*:\/\/|www\.)/i;
/** GS1 application identifier 420: the destination's five- or nine-digit postal code. */
const ROUTING_CODE_PATTERN = /^420(\d{5}|\d{9})$/;

export function toBarcode({ type, data, raw }: CameraResult): Barcode {
  // On Android `data` is a display value, and a missing `raw` arrives as the string "null".
  const text = raw && raw !== 'null' ? raw : data;
  const isEan13 = EAN_13_TYPES.includes(type);
  // An EAN-13 that starts with 0 is also a UPC-A, and decoders report it with 12 digits.
  return { text: isEan13 ? text.padStart(EAN_13_LENGTH, '0') : text, isEan13 };
}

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
