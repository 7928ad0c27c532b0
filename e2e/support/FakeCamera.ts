import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

export type BarcodeFormat = 'Code128' | 'Code39' | 'EAN13' | 'QRCode' | 'DataMatrix';

interface CameraFormat {
  width: number;
  height: number;
  frameRate: number;
}

export const PHONE_CAMERA: CameraFormat = { width: 540, height: 960, frameRate: 10 };
export const DESK_CAMERA: CameraFormat = { width: 1280, height: 720, frameRate: 15 };

const wasmBinary = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBinary).buffer } });

/** A one-frame Y4M file. Chromium rereads it for each frame, so the picture can change live. */
export class FakeCamera {
  constructor(
    readonly path: string,
    private readonly format: CameraFormat,
  ) {
    writeFileSync(path, '');
    this.clear();
  }

  /** Shows bare cardboard. */
  clear(): void {
    this.renderFrame([], 'null');
  }

  async showLabel(code: string, format: BarcodeFormat = 'Code128'): Promise<void> {
    const isMatrix = format === 'QRCode' || format === 'DataMatrix';
    const { image, error } = await writeBarcode(code, { format, scale: isMatrix ? 6 : 2 });
    if (!image) throw new Error(`cannot draw ${code} as ${format}: ${error}`);
    this.showImage(Buffer.from(await image.arrayBuffer()));
  }

  /** Shows `png` on a white label, a little above the centre. */
  showImage(png: Buffer): void {
    const label = '[1]format=rgb24,pad=iw+24:ih+72:12:36:white[label]';
    this.renderFrame(['-i', 'pipe:'], `${label};[0][label]overlay=(W-w)/2:H*0.37-h/2`, png);
  }

  private renderFrame(inputArguments: string[], filterGraph: string, input?: Buffer): void {
    const { width, height, frameRate } = this.format;
    const cardboard = `color=0xB98A52:${width}x${height}:${frameRate},vignette`;
    const output = ['-frames:v', '1', '-pix_fmt', 'yuv420p', '-f', 'yuv4mpegpipe', 'pipe:'];
    const inputs = ['-f', 'lavfi', '-i', cardboard, ...inputArguments];
    const y4m = execFileSync(
      'ffmpeg',
      ['-v', 'error', ...inputs, '-filter_complex', filterGraph, ...output],
      { input, maxBuffer: Infinity },
    );
    // Chromium holds the file open and has parsed its header, so the layout must not change.
    const header = `YUV4MPEG2 W${width} H${height} F${frameRate}:1 Ip A1:1 C420jpeg\nFRAME\n`;
    const pixels = y4m.subarray(-(width * height * 1.5));
    writeFileSync(this.path, Buffer.concat([Buffer.from(header), pixels]), { flag: 'r+' });
  }
}
