/** A barcode in a form that doesn't depend on the platform that decoded it. */
export interface Barcode {
  text: string;
  isEan13: boolean;
  /** The time after this read in which the barcode isn't reported again, even if it stays in view. */
  throttleMs?: number;
}

/** The fields of expo-camera's `BarcodeScanningResult` that identify a barcode. */
interface CameraResult {
  type: string;
  data: string;
  raw?: string;
  cornerPoints?: unknown[];
}

const EAN_13_LENGTH = 13;
const EAN_13_TYPES = ['ean13', 'upc_a'];
/** expo-camera drops a result that equals the previous one for this long. */
const EVENT_THROTTLE_MS = 500;

export function toBarcode({ type, data, raw, cornerPoints }: CameraResult): Barcode {
  // On Android `data` is a display value, and a missing `raw` arrives as the string "null".
  const text = raw && raw !== 'null' ? raw : data;
  const isEan13 = EAN_13_TYPES.includes(type);
  return {
    // An EAN-13 that starts with 0 is also a UPC-A, and decoders report it with 12 digits.
    text: isEan13 ? text.padStart(EAN_13_LENGTH, '0') : text,
    isEan13,
    // iOS reports Code 39 without a position, so all its results are equal.
    throttleMs: cornerPoints?.length === 0 ? EVENT_THROTTLE_MS : undefined,
  };
}
