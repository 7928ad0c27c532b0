import { getOverlayFont } from './overlayFonts';
import { formatOverlayText, type OverlaySettings } from './overlayText';
import { paintBand, type Band, type PaintableFormat } from './paintBand';

/** Black and white of limited-range video, so that a gray level can be written as luma. */
const BACKGROUND_COLOR = 'rgb(16 16 16)';
const TEXT_COLOR = 'rgb(235 235 235)';
const FONT_SIZE_RATIO = 1 / 30;
/** Leaves room for stacked Thai and Burmese marks. */
const BAND_HEIGHT_EM = 2;
const PADDING_EM = 0.6;

/** Burns the workstation's name and the time into frames. */
export class Overlay {
  private frameBytes = new Uint8Array();
  private cache: { key: string; band: Band } | null = null;

  constructor(public settings: OverlaySettings) {}

  /** Returns a copy of `frame` with the band, timestamped with `capturedAt` in microseconds. */
  async apply(frame: VideoFrame, capturedAt: number): Promise<VideoFrame> {
    const { width, height } = frame.visibleRect ?? new DOMRect();
    const format: PaintableFormat =
      frame.format === 'I420' || frame.format === 'NV12' ? frame.format : 'RGBX';
    const copyOptions = format === 'RGBX' ? { format } : {};
    const size = frame.allocationSize(copyOptions);
    if (this.frameBytes.byteLength !== size) this.frameBytes = new Uint8Array(size);

    const layout = await frame.copyTo(this.frameBytes, copyOptions);
    paintBand(this.frameBytes, format, layout, this.getBand(capturedAt, width, height));
    return new VideoFrame(this.frameBytes, {
      format,
      layout,
      codedWidth: width,
      codedHeight: height,
      timestamp: Math.round(capturedAt * 1000),
      colorSpace: format === 'RGBX' ? undefined : frame.colorSpace.toJSON(),
    });
  }

  private getBand(capturedAt: number, frameWidth: number, frameHeight: number): Band {
    const text = formatOverlayText(this.settings, capturedAt);
    const key = `${frameWidth}x${frameHeight} ${text}`;
    if (this.cache?.key !== key) {
      this.cache = { key, band: renderBand(text, frameWidth, frameHeight) };
    }
    return this.cache.band;
  }
}

const canvas = new OffscreenCanvas(0, 0);

function renderBand(text: string, frameWidth: number, frameHeight: number): Band {
  const fontSize = Math.round(frameHeight * FONT_SIZE_RATIO);
  const padding = roundDownToEven(fontSize * PADDING_EM);
  const height = roundDownToEven(fontSize * BAND_HEIGHT_EM);
  const maxWidth = roundDownToEven(frameWidth - 2 * padding);
  if (canvas.width !== maxWidth || canvas.height !== height) {
    Object.assign(canvas, { width: maxWidth, height });
  }
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  context.font = getOverlayFont(text, fontSize);
  // Measured with zeros for digits, so that the band keeps its width as the seconds change.
  const textWidth = context.measureText(text.replace(/\d/g, '0')).width;
  const width = Math.min(roundDownToEven(textWidth + 2 * padding), maxWidth);
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, width, height);
  context.fillStyle = TEXT_COLOR;
  context.textBaseline = 'middle';
  context.fillText(text, padding, height / 2, width - 2 * padding);

  const y = roundDownToEven(frameHeight - height - padding);
  return { x: padding, y, width, height, pixels: context.getImageData(0, 0, width, height).data };
}

function roundDownToEven(value: number): number {
  return 2 * Math.floor(value / 2);
}
