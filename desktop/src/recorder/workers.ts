import { proxy, transfer, wrap, type Remote } from 'comlink';

import type { RunSession } from './capture/Camera';
import type { CaptureEngine, WriteEvent } from './capture/CaptureEngine';
import type { OverlaySettings } from './capture/overlayText';
import type { writeVideo } from './clips/writeVideo';
import { getPcClockOffsetMs } from './localTime';

/** Frames that the camera may queue while the capture worker is busy. */
const FRAME_QUEUE_SIZE = 30;

interface Workers {
  capture: Remote<CaptureEngine>;
  runSession: RunSession;
  writeVideo: typeof writeVideo;
}

/** Starts the capture worker, and a second one so that writing an MP4 never delays a frame. */
export async function startWorkers(
  overlaySettings: OverlaySettings,
  onWriteEvent: (eventId: string, event: WriteEvent) => void,
): Promise<Workers> {
  const captureWorker = new Worker(new URL('./capture/capture.worker.ts', import.meta.url), {
    type: 'module',
  });
  const finalizeWorker = new Worker(new URL('./clips/finalize.worker.ts', import.meta.url), {
    type: 'module',
  });
  const RemoteCaptureEngine = wrap<typeof CaptureEngine>(captureWorker);
  const capture = await Promise.race([
    new RemoteCaptureEngine(getPcClockOffsetMs(), overlaySettings, proxy(onWriteEvent)),
    rejectOnError(captureWorker),
    rejectOnError(finalizeWorker),
  ]);

  return {
    capture,
    writeVideo: wrap<typeof writeVideo>(finalizeWorker),
    runSession(track, bitrate, onFirstPacket) {
      const { readable } = new MediaStreamTrackProcessor({
        track,
        maxBufferSize: FRAME_QUEUE_SIZE,
      });
      return capture.runSession(transfer(readable, [readable]), bitrate, proxy(onFirstPacket));
    },
  };
}

/** A call to a worker whose script didn't load would never settle. */
function rejectOnError(worker: Worker): Promise<never> {
  return new Promise((_, reject) => {
    worker.addEventListener('error', (cause) => reject(new Error('worker failed', { cause })));
  });
}
