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

export function toBarcode({ type, data, raw }: CameraResult): Barcode {
  // On Android `data` is a display value, and a missing `raw` arrives as the string "null".
  const text = raw && raw !== 'null' ? raw : data;
  const isEan13 = EAN_13_TYPES.includes(type);
  // An EAN-13 that starts with 0 is also a UPC-A, and decoders report it with 12 digits.
  return { text: isEan13 ? text.padStart(EAN_13_LENGTH, '0') : text, isEan13 };
}
