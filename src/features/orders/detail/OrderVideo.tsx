import type { ReactElement } from 'react';

import type { PlayableScan } from '@/core/videoAvailability';
import { VideoActions } from '@/features/claims/VideoActions';

import { usePlayback } from './usePlayback';
import { VideoFrame } from './VideoFrame';

export function OrderVideo({ scan }: { scan: PlayableScan }): ReactElement {
  const playback = usePlayback(scan.id, scan.video.url);
  return (
    <>
      <VideoFrame scan={scan} playback={playback} />
      <VideoActions scan={scan} player={playback.player} />
    </>
  );
}
