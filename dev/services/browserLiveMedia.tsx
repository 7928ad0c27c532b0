import { useEffect, useRef, type ReactElement } from 'react';

import { getCameraConstraints } from '@/services/liveMedia/cameraConstraints';
import type { LiveMedia, StreamViewProps } from '@/services/liveMedia/types';

const openStreams = new Map<string, MediaStream>();

function StreamView({ streamUrl, isMirrored }: StreamViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) {
      videoRef.current.srcObject = openStreams.get(streamUrl) ?? null;
    }
  }, [streamUrl]);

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
  async openCamera(facing) {
    const stream = await navigator.mediaDevices.getUserMedia(getCameraConstraints(facing));
    openStreams.set(stream.id, stream);
    return stream;
  },
  closeCamera(stream) {
    stream.getTracks().forEach((track) => track.stop());
    openStreams.delete(stream.id);
  },
  getStreamUrl: (stream) => stream.id,
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  StreamView,
};
