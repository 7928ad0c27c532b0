import type { Download, ScanDetail, Video } from '@/api/types';

/** A scan whose video is on the server. */
export interface PlayableScan extends ScanDetail {
  video: Video & { url: string; original: Download };
}

export function isPlayable(scan: ScanDetail): scan is PlayableScan {
  return Boolean(scan.video?.url && scan.video.original);
}

/** The content of a sheet about one video. It is mounted when the sheet opens. */
export interface VideoSheetProps {
  scan: PlayableScan;
  /** A stable function. */
  onClose: () => void;
}
