import type { Download, ScanDetail, ScanEvent, Video } from '../api/types';

/** Whether a scan's video can be played now, and why not otherwise. */
export type VideoAvailability =
  | 'not_started'
  | 'recording'
  | 'saving'
  | 'uploading'
  | 'available'
  | 'rejected'
  | 'deleted'
  | 'failed';

const AVAILABILITY_BY_STATUS = {
  queued: 'not_started',
  pending: 'not_started',
  acknowledged: 'not_started',
  recording: 'recording',
  stopped: 'saving',
  saved: 'uploading',
  failed: 'failed',
} as const;

export function getVideoAvailability({
  status,
  videoState,
}: {
  status: ScanEvent['status'] | 'queued';
  videoState: ScanEvent['videoState'];
}): VideoAvailability {
  const isOnWorkstation = videoState === 'none' || videoState === 'awaiting_upload';
  return isOnWorkstation ? AVAILABILITY_BY_STATUS[status] : videoState;
}

/** A scan whose video is on the server. */
export interface PlayableScan extends ScanDetail {
  video: Video & { url: string; original: Download };
}

export function isPlayable(scan: ScanDetail): scan is PlayableScan {
  return Boolean(scan.video?.url && scan.video.original);
}
