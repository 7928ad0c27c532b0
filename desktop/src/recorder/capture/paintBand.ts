/** Formats that the encoder takes without conversion, and the one that any frame converts to. */
export type PaintableFormat = 'I420' | 'NV12' | 'RGBX';

/** An opaque grayscale rectangle. Position and size are even, to align with 4:2:0 chroma. */
export interface Band {
  x: number;
  y: number;
  width: number;
  height: number;
  /** RGBA, with equal red, green and blue. */
  pixels: Uint8ClampedArray;
}

const NEUTRAL_CHROMA = 128;
const RGBA_SIZE = 4;

/** Writes `band` into a frame's pixels. Touching only these bytes costs far less than a canvas. */
export function paintBand(
  frame: Uint8Array,
  format: PaintableFormat,
  layout: readonly PlaneLayout[],
  band: Band,
): void {
  const [firstPlane, ...chromaPlanes] = layout;
  if (!firstPlane) throw new Error(`layout of a frame in format ${format} has no plane`);
  if (format === 'RGBX') {
    paintRgb(frame, firstPlane, band);
    return;
  }
  paintLuma(frame, firstPlane, band);
  const bytesPerSample = format === 'NV12' ? 2 : 1;
  chromaPlanes.forEach((plane) => clearChroma(frame, plane, band, bytesPerSample));
}

function paintRgb(frame: Uint8Array, plane: PlaneLayout, band: Band): void {
  const rowSize = band.width * RGBA_SIZE;
  for (let row = 0; row < band.height; row += 1) {
    const start = plane.offset + (band.y + row) * plane.stride + band.x * RGBA_SIZE;
    frame.set(band.pixels.subarray(row * rowSize, (row + 1) * rowSize), start);
  }
}

function paintLuma(frame: Uint8Array, plane: PlaneLayout, band: Band): void {
  for (let row = 0; row < band.height; row += 1) {
    const start = plane.offset + (band.y + row) * plane.stride + band.x;
    for (let column = 0; column < band.width; column += 1) {
      frame[start + column] = band.pixels[(row * band.width + column) * RGBA_SIZE] ?? 0;
    }
  }
}

function clearChroma(
  frame: Uint8Array,
  plane: PlaneLayout,
  band: Band,
  bytesPerSample: number,
): void {
  for (let row = band.y / 2; row < (band.y + band.height) / 2; row += 1) {
    const start = plane.offset + row * plane.stride + (band.x / 2) * bytesPerSample;
    frame.fill(NEUTRAL_CHROMA, start, start + (band.width / 2) * bytesPerSample);
  }
}
