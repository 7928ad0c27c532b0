import { createEmitter } from '@/services/createEmitter';
import type { CameraFacing, LiveMedia } from '@/services/liveMedia/types';

/** The part of `RTCPeerConnection` that Live uses. It connects only when a test says so. */
export class FakePeerConnection {
  connectionState: RTCPeerConnectionState = 'new';
  iceGatheringState: RTCIceGatheringState = 'new';
  localDescription: { sdp: string } | null = null;
  remoteDescription: RTCSessionDescriptionInit | null = null;
  stats: object[] = [];

  private readonly events = createEmitter<string>();

  addEventListener(type: string, listener: () => void): void {
    this.events.subscribe((emittedType) => emittedType === type && listener());
  }

  addTransceiver(): object {
    return {
      sender: {
        getParameters: () => ({}),
        setParameters: async () => {},
      },
    };
  }

  async setLocalDescription(): Promise<void> {
    this.localDescription = { sdp: 'local-sdp' };
    this.iceGatheringState = 'complete';
    this.events.emit('icegatheringstatechange');
  }

  async setRemoteDescription(description: RTCSessionDescriptionInit): Promise<void> {
    this.remoteDescription = description;
  }

  async getStats(): Promise<Map<number, object>> {
    return new Map(this.stats.entries());
  }

  close(): void {
    this.connectionState = 'closed';
  }

  setConnectionState(state: RTCPeerConnectionState): void {
    this.connectionState = state;
    this.events.emit('connectionstatechange');
  }
}

export class FakeLiveMedia implements LiveMedia {
  readonly openStreams = new Set<MediaStream>();
  readonly peers: FakePeerConnection[] = [];

  StreamView = (): null => null;

  async openCamera(facing: CameraFacing): Promise<MediaStream> {
    const track = { applyConstraints: async () => {} };
    const stream = { id: facing, getVideoTracks: () => [track] } as unknown as MediaStream;
    this.openStreams.add(stream);
    return stream;
  }

  closeCamera(stream: MediaStream): void {
    this.openStreams.delete(stream);
  }

  getStreamUrl(stream: MediaStream): string {
    return stream.id;
  }

  createPeerConnection(): RTCPeerConnection {
    const peer = new FakePeerConnection();
    this.peers.push(peer);
    return peer as unknown as RTCPeerConnection;
  }
}
