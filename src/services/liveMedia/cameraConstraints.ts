import type { CameraFacing } from './types';

interface CameraConstraints {
  audio: false;
  video: { facingMode: string; width: number; height: number; frameRate: number };
}

/** 720p keeps a label legible; 15 fps suits a cheap phone on shared Wi-Fi. */
export function getCameraConstraints(facing: CameraFacing): CameraConstraints {
  return {
    audio: false,
    video: {
      facingMode: facing === 'back' ? 'environment' : 'user',
      width: 1280,
      height: 720,
      frameRate: 15,
    },
  };
}
