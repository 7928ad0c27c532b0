import { useEffect, useRef, type ReactElement } from 'react';

import { getCameraConstraints } from '@/services/liveMedia/cameraConstraints';
import type { LiveMedia, StreamViewProps } from '@/services/liveMedia/types';

function StreamView({ stream, isMirrored }: StreamViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = stream;
    }
  }, [stream]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        scale: isMirrored ? '-1 1' : undefined,
      }}
    />
  );
}

export const browserLiveMedia: LiveMedia = {
  openCamera: (facing) => navigator.mediaDevices.getUserMedia(getCameraConstraints(facing)),
  closeCamera: (stream) => stream.getTracks().forEach((track) => track.stop()),
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  StreamView,
};
