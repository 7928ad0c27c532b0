import type { Packet } from '../clips/packetLog';
import { getLocalTime } from '../localTime';
import { FrameClock } from './FrameClock';
import type { Overlay } from './Overlay';
import { createEncoderConfig, FRAME_RATE } from './quality';

const KEY_FRAME_INTERVAL_MS = 1000;
const FIRST_PACKET_TIMEOUT_MS = 10_000;
/** Leaves time to reach the phones within 3 s of a freeze. */
const STALL_TIMEOUT_MS = 2500;
/** Bounds memory on a PC that encodes slower than its camera delivers. */
const MAX_ENCODE_QUEUE_SIZE = 2 * FRAME_RATE;

export type SessionEndReason = 'track_ended' | 'stalled' | 'error';

/** One run of a camera track through the overlay and one continuous encoder. */
export class CaptureSession {
  private readonly clock = new FrameClock();
  private readonly end = Promise.withResolvers<SessionEndReason>();
  private readonly encoder = new VideoEncoder({
    output: (chunk) => this.handleChunk(chunk),
    error: (error) => this.fail(error),
  });
  private frameSize = { width: 0, height: 0 };
  private lastKeyFrameAt = -Infinity;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly overlay: Overlay,
    private readonly bitrate: number,
    private readonly onPacket: (packet: Packet) => void,
  ) {}

  /** Resolves when the session is over; it delivers no packet after that. */
  async run(frames: ReadableStream<VideoFrame>): Promise<SessionEndReason> {
    const abortController = new AbortController();
    const sink = new WritableStream<VideoFrame>({ write: (frame) => this.encodeFrame(frame) });
    this.restartStallTimer(FIRST_PACKET_TIMEOUT_MS);
    frames.pipeTo(sink, { signal: abortController.signal }).then(
      () => this.end.resolve('track_ended'),
      (error: unknown) => abortController.signal.aborted || this.fail(error),
    );

    const reason = await this.end.promise;
    clearTimeout(this.stallTimer);
    abortController.abort();
    if (this.encoder.state !== 'closed') this.encoder.close();
    return reason;
  }

  private async encodeFrame(cameraFrame: VideoFrame): Promise<void> {
    const capturedAt = this.clock.getCaptureTime(cameraFrame.timestamp / 1000, getLocalTime());
    const frame = await this.overlay
      .apply(cameraFrame, capturedAt)
      .finally(() => cameraFrame.close());
    try {
      if (this.encoder.state === 'unconfigured') this.configureEncoder(frame);
      if (this.encoder.encodeQueueSize > MAX_ENCODE_QUEUE_SIZE) return;
      const keyFrame = capturedAt - this.lastKeyFrameAt >= KEY_FRAME_INTERVAL_MS;
      if (keyFrame) this.lastKeyFrameAt = capturedAt;
      this.encoder.encode(frame, { keyFrame });
    } finally {
      frame.close();
    }
  }

  private configureEncoder(frame: VideoFrame): void {
    const config = createEncoderConfig(frame.codedWidth, frame.codedHeight, this.bitrate);
    this.frameSize = { width: config.width, height: config.height };
    this.encoder.configure(config);
  }

  private handleChunk(chunk: EncodedVideoChunk): void {
    this.restartStallTimer(STALL_TIMEOUT_MS);
    const data = new Uint8Array(chunk.byteLength);
    chunk.copyTo(data);
    const capturedAt = chunk.timestamp / 1000;
    this.onPacket({ ...this.frameSize, capturedAt, isKey: chunk.type === 'key', data });
  }

  private restartStallTimer(timeoutMs: number): void {
    clearTimeout(this.stallTimer);
    this.stallTimer = setTimeout(() => this.end.resolve('stalled'), timeoutMs);
  }

  private fail(error: unknown): void {
    console.error('Capture session failed', error);
    this.end.resolve('error');
  }
}
