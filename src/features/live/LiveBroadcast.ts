import { isRetryableError, toApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { createLocalSdp, watchConnectionLoss } from '@/core/peerConnection';
import { getCameraConstraints } from '@/services/liveMedia/cameraConstraints';
import type { CameraFacing } from '@/services/liveMedia/types';
import type { AppDispatch, StoreDependencies } from '@/store/types';

import {
  cameraOpened,
  liveConnected,
  liveEnded,
  liveFailed,
  qualityMeasured,
  type LiveFailure,
} from './liveSlice';
import { getStreamQuality } from './streamQuality';

/** Allowed once for the desktop's answer, and once more for the direct connection. */
const STEP_TIMEOUT_MS = 10_000;
const QUALITY_INTERVAL_MS = 1000;
/** The server fails a session after 60 s without a report. */
const REPORT_INTERVAL_MS = 20_000;
const MAX_BITS_PER_SECOND = 1_500_000;

type ReportedState = Schemas['LiveStateReport']['state'];

function getFailure(error: unknown): LiveFailure {
  if (toApiError(error).code === 'desktop_unreachable') return 'desktop_unreachable';
  return isRetryableError(error) ? 'server_unreachable' : 'unknown';
}

/** One attempt to send the camera to the paired desktop. It dispatches its progress. */
export class LiveBroadcast {
  private readonly cleanups: (() => void)[] = [];
  private finalState: ReportedState | null = null;
  private stream: MediaStream | null = null;
  private stepTimer: ReturnType<typeof setTimeout> | undefined;
  private isConnected = false;

  constructor(private readonly context: StoreDependencies & { dispatch: AppDispatch }) {}

  async start(deviceId: string, facing: CameraFacing): Promise<void> {
    try {
      const session = await this.createSession(deviceId);
      if (this.finalState) return;
      const stream = await this.openCamera(facing);
      if (!stream || this.finalState) return;
      await this.connect(session, stream);
    } catch (error) {
      this.dispatch(liveFailed(getFailure(error)));
    }
  }

  async switchCamera(facing: CameraFacing): Promise<void> {
    const [track] = this.stream?.getVideoTracks() ?? [];
    await track
      ?.applyConstraints(getCameraConstraints(facing).video)
      .catch(() => this.dispatch(liveFailed('camera_unavailable')));
  }

  /** Releases everything, including whatever `start` has yet to acquire. */
  close(finalState: 'off' | 'failed'): void {
    this.finalState = finalState;
    clearTimeout(this.stepTimer);
    for (const cleanUp of this.cleanups.splice(0).reverse()) cleanUp();
  }

  private async createSession(deviceId: string): Promise<Schemas['NewLiveSession']> {
    const { http, socket } = this.context;
    const request: Schemas['LiveSessionRequest'] = { deviceId };
    const { data: session } = await http.post<Schemas['NewLiveSession']>('/live', request);

    this.addCleanup(() => this.reportState(session.id, this.finalState ?? 'off'));
    this.addCleanup(
      socket.on('live:state', (update) => {
        if (update.id === session.id) this.applyServerState(update);
      }),
    );
    return session;
  }

  private async openCamera(facing: CameraFacing): Promise<MediaStream | null> {
    const { liveMedia } = this.context.services;
    const stream = await liveMedia.openCamera(facing).catch(() => null);
    if (!stream) {
      this.dispatch(liveFailed('camera_unavailable'));
      return null;
    }
    this.stream = stream;
    this.dispatch(cameraOpened(liveMedia.getStreamUrl(stream)));
    this.addCleanup(() => liveMedia.closeCamera(stream));
    return stream;
  }

  private async connect(session: Schemas['NewLiveSession'], stream: MediaStream): Promise<void> {
    const { services, socket } = this.context;
    const peer = services.liveMedia.createPeerConnection({ iceServers: session.iceServers });
    this.addCleanup(() => peer.close());

    peer.addEventListener('connectionstatechange', () => {
      if (peer.connectionState === 'connected') this.handleConnected(session.id, peer);
    });
    watchConnectionLoss(peer, () => this.failConnection());
    this.addCleanup(
      socket.on('live:answer', ({ sessionId, sdp }) => {
        if (sessionId !== session.id) return;
        this.startStepTimer('peer_unreachable');
        peer.setRemoteDescription({ type: 'answer', sdp }).catch(() => this.failConnection());
      }),
    );

    for (const track of stream.getVideoTracks()) {
      const { sender } = peer.addTransceiver(track, {
        direction: 'sendonly',
        sendEncodings: [{ maxBitrate: MAX_BITS_PER_SECOND }],
      });
      // A label must stay legible, so a weak network costs frames and not pixels.
      const parameters = sender.getParameters();
      parameters.degradationPreference = 'maintain-resolution';
      await sender.setParameters(parameters);
    }

    const sdp = await createLocalSdp(peer);
    if (this.finalState) return;
    this.startStepTimer('desktop_unreachable');
    await socket.request('live:start', { sessionId: session.id, sdp });
  }

  private handleConnected(sessionId: string, peer: RTCPeerConnection): void {
    if (this.isConnected || this.finalState) return;
    this.isConnected = true;
    clearTimeout(this.stepTimer);
    this.dispatch(liveConnected());
    this.reportState(sessionId, 'live');
    this.addInterval(() => this.reportState(sessionId, 'live'), REPORT_INTERVAL_MS);
    this.addInterval(() => void this.measureQuality(peer), QUALITY_INTERVAL_MS);
  }

  private async measureQuality(peer: RTCPeerConnection): Promise<void> {
    const report = await peer.getStats().catch(() => null);
    this.dispatch(qualityMeasured(getStreamQuality([...(report?.values() ?? [])])));
  }

  /** A lost report is harmless: the next one follows, or the server expires the session. */
  private reportState(sessionId: string, state: ReportedState): void {
    this.context.socket.request('live:state', { sessionId, state }).then(
      (session) => this.applyServerState(session),
      () => undefined,
    );
  }

  private applyServerState({ state }: Schemas['LiveSession']): void {
    if (state === 'off') this.dispatch(liveEnded('desktop'));
    if (state === 'failed') this.failConnection();
  }

  private failConnection(): void {
    this.dispatch(liveFailed(this.isConnected ? 'connection_lost' : 'peer_unreachable'));
  }

  private startStepTimer(failure: LiveFailure): void {
    clearTimeout(this.stepTimer);
    this.stepTimer = setTimeout(() => this.dispatch(liveFailed(failure)), STEP_TIMEOUT_MS);
  }

  private addInterval(callback: () => void, intervalMs: number): void {
    const timer = setInterval(callback, intervalMs);
    this.addCleanup(() => clearInterval(timer));
  }

  private addCleanup(cleanUp: () => void): void {
    if (this.finalState) cleanUp();
    else this.cleanups.push(cleanUp);
  }

  /** Drops the actions of a closed broadcast, which would otherwise affect its successor. */
  private dispatch(action: { type: string }): void {
    if (!this.finalState) this.context.dispatch(action);
  }
}
