import type { ComponentType } from 'react';

export type CameraFacing = 'back' | 'front';

export interface StreamViewProps {
  streamUrl: string;
  isMirrored: boolean;
}

/** WebRTC, in terms of the W3C API. */
export interface LiveMedia {
  /** Rejects if the camera is denied or in use. */
  openCamera(facing: CameraFacing): Promise<MediaStream>;
  closeCamera(stream: MediaStream): void;
  /** Returns a serializable handle for `StreamView`, valid until the camera is closed. */
  getStreamUrl(stream: MediaStream): string;
  createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection;
  /** Fills its parent with the stream. */
  StreamView: ComponentType<StreamViewProps>;
}
