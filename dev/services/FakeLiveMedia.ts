import type { LiveMedia } from '@/services/liveMedia/types';

/** A device whose camera can't be opened. Tests of Live supply their own `liveMedia`. */
export class FakeLiveMedia implements LiveMedia {
  StreamView = (): null => null;

  openCamera(): Promise<MediaStream> {
    return Promise.reject(new Error('FakeLiveMedia has no camera'));
  }

  closeCamera(): void {}

  createPeerConnection(): RTCPeerConnection {
    throw new Error('FakeLiveMedia has no peer connection');
  }
}
