import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as WebRTC from 'react-native-webrtc';

import { getCameraConstraints } from '../liveMedia/cameraConstraints';
import type { LiveMedia, StreamViewProps } from '../liveMedia/types';

// react-native-webrtc implements the W3C API under type declarations of its own, hence the casts.
const toNativeStream = (stream: MediaStream) => stream as unknown as WebRTC.MediaStream;
const PeerConnection = WebRTC.RTCPeerConnection as unknown as typeof RTCPeerConnection;

function StreamView({ streamUrl, isMirrored }: StreamViewProps): ReactElement {
  return (
    <WebRTC.RTCView
      streamURL={streamUrl}
      mirror={isMirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}

export const liveMedia: LiveMedia = {
  async openCamera(facing) {
    const stream = await WebRTC.mediaDevices.getUserMedia(getCameraConstraints(facing));
    return stream as unknown as MediaStream;
  },
  // Stopping the tracks would leave the camera open.
  closeCamera: (stream) => toNativeStream(stream).release(),
  getStreamUrl: (stream) => toNativeStream(stream).toURL(),
  createPeerConnection: (configuration) => new PeerConnection(configuration),
  StreamView,
};
