import type { WorkstationFault } from '@/api/types';

import { Backoff } from '../Backoff';
import { getLocalTime } from '../localTime';
import { Observable } from '../Observable';
import type { SessionEndReason } from './CaptureSession';
import { FRAME_RATE, QUALITY_PRESETS, type Quality } from './quality';

const MAX_REOPEN_DELAY_MS = 10_000;
/** A session shorter than this counts as another failure of the same camera. */
const STABLE_SESSION_MS = 30_000;
/** An unanswered permission prompt blocks recording as a refusal does. */
const PERMISSION_TIMEOUT_MS = 10_000;

const SESSION_FAULTS: Record<SessionEndReason, WorkstationFault> = {
  track_ended: 'camera_missing',
  stalled: 'camera_frozen',
  error: 'recorder_error',
};

export interface CameraSettings {
  /** Null selects the browser's default camera. */
  deviceId: string | null;
  quality: Quality;
}

interface CameraState {
  /** Set while frames are being encoded. */
  stream: MediaStream | null;
  /** Stays set through the attempts to reopen, until one of them encodes a frame. */
  fault: WorkstationFault | null;
}

export type RunSession = (
  track: MediaStreamVideoTrack,
  bitrate: number,
  onFirstPacket: () => void,
) => Promise<SessionEndReason>;

/** Keeps the selected camera open and encoding, and reopens it with backoff when it fails. */
export class Camera {
  readonly state = new Observable<CameraState>({ stream: null, fault: null });
  readonly devices = new Observable<MediaDeviceInfo[]>([]);
  private readonly backoff = new Backoff(MAX_REOPEN_DELAY_MS);
  private track: MediaStreamTrack | undefined;
  /** Reopening must not fall back to another camera, which would film the wrong place. */
  private lastDeviceId: string | undefined;

  constructor(
    private readonly mediaDevices: MediaDevices,
    private readonly settings: Observable<CameraSettings>,
    private readonly runSession: RunSession,
  ) {}

  async run(): Promise<never> {
    this.mediaDevices.addEventListener('devicechange', () => {
      this.backoff.reset();
      void this.refreshDevices();
    });
    this.settings.subscribe(() => {
      this.backoff.reset();
      this.track?.stop();
    });
    for (;;) {
      const settings = this.settings.get();
      const startedAt = getLocalTime();
      const fault = await this.capture(settings);
      if (settings !== this.settings.get()) {
        this.state.set({ stream: null, fault: this.state.get().fault });
        continue;
      }
      this.state.set({ stream: null, fault });
      if (getLocalTime() - startedAt >= STABLE_SESSION_MS) this.backoff.reset();
      await this.backoff.wait();
    }
  }

  /** Opens the camera and encodes it until it stops; returns the cause. */
  private async capture(settings: CameraSettings): Promise<WorkstationFault> {
    let stream: MediaStream;
    try {
      stream = await this.openStream(settings);
    } catch (error) {
      const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
      return isDenied ? 'camera_denied' : 'camera_missing';
    } finally {
      void this.refreshDevices();
    }
    const [track] = stream.getVideoTracks();
    if (!track) return 'camera_missing';
    this.track = track;
    this.lastDeviceId = track.getSettings().deviceId;
    if (settings !== this.settings.get()) track.stop();
    try {
      const { bitrate } = QUALITY_PRESETS[settings.quality];
      const onFirstPacket = (): void => this.state.set({ stream, fault: null });
      return SESSION_FAULTS[await this.runSession(track, bitrate, onFirstPacket)];
    } catch (error) {
      console.error('Starting the capture session failed', error);
      return 'recorder_error';
    } finally {
      track.stop();
    }
  }

  private async openStream(settings: CameraSettings): Promise<MediaStream> {
    const { width, height } = QUALITY_PRESETS[settings.quality];
    const deviceId = settings.deviceId ?? this.lastDeviceId;
    const promptTimer = setTimeout(
      () => this.state.set({ stream: null, fault: this.state.get().fault ?? 'camera_denied' }),
      PERMISSION_TIMEOUT_MS,
    );
    try {
      return await this.mediaDevices.getUserMedia({
        video: {
          deviceId: deviceId ? { exact: deviceId } : undefined,
          width: { ideal: width, max: width },
          height: { ideal: height, max: height },
          frameRate: { ideal: FRAME_RATE },
        },
      });
    } finally {
      clearTimeout(promptTimer);
    }
  }

  private async refreshDevices(): Promise<void> {
    const devices = await this.mediaDevices.enumerateDevices();
    this.devices.set(devices.filter(({ kind, deviceId }) => kind === 'videoinput' && deviceId));
  }
}
