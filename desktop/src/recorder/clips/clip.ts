import type { ApiErrorCode } from '@/api/errors';
import type { CommandType, FailureReason, ScanStatus } from '@/api/types';

import type { ClipEnd } from './timeline';

export type ClipStatus = Exclude<ScanStatus, 'pending'>;

export interface ClipRequest {
  eventId: string;
  workstationId: string;
  source: 'mobile' | 'desktop';
  code: string;
  commandType: CommandType;
  userName: string | null;
  isDuplicate: boolean;
  /** Local time, as on the clip's packets. */
  scannedAt: number;
  /** The same instant in server time, which stays valid if the PC's clock changes. */
  createdAt: number;
}

/** Everything known about one scan's video. It is stored, so changes need a migration. */
export interface Clip extends ClipRequest {
  status: ClipStatus;
  /** Server time. */
  statusChangedAt: number;
  /** Set when the packet log is closed. */
  end: ClipEnd | null;
  video: { durationSec: number; isPartial: boolean; sha256: string } | null;
  failureReason: FailureReason | null;
  /** False until the server has stored a desktop scan. */
  isRegistered: boolean;
  /** The latest status that the server has acknowledged. */
  confirmedStatus: ClipStatus | null;
  isUploaded: boolean;
  /** Why the server refused the scan or its video. The file is kept. */
  rejection: ApiErrorCode | null;
}

export function createClip(request: ClipRequest, serverTime: number): Clip {
  return {
    ...request,
    status: 'acknowledged',
    statusChangedAt: serverTime,
    end: null,
    video: null,
    failureReason: null,
    isRegistered: request.source === 'mobile',
    confirmedStatus: null,
    isUploaded: false,
    rejection: null,
  };
}

/** Whether this PC holds the only copy of the clip's video. */
export function isAwaitingUpload(clip: Clip): boolean {
  return clip.status === 'saved' && !clip.isUploaded;
}

/** Whether the server has everything that it will ever get about the clip. */
export function isComplete(clip: Clip): boolean {
  if (clip.status !== 'failed') return clip.isUploaded;
  return clip.confirmedStatus === 'failed' || clip.rejection !== null;
}
