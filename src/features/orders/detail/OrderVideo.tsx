import type { ReactElement } from 'react';

import type { ScanDetail, Video } from '@/api/types';

import { usePlayback } from './usePlayback';
import { VideoFrame } from './VideoFrame';

interface OrderVideoProps {
  scan: ScanDetail;
  video: Video;
  /** The video's signed URL, relative to the server's address. */
  path: string;
}

export function OrderVideo({ scan, video, path }: OrderVideoProps): ReactElement {
  const playback = usePlayback(scan.id, path);
  return <VideoFrame scan={scan} video={video} playback={playback} />;
}
