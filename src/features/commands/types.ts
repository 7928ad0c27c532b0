import type { ApiErrorCode } from '@/api/errors';
import type { CommandType, FailureReason } from '@/api/types';

interface BaseEntry {
  /** The scan's id. A Stop carries the id of the scan that it ends. */
  eventId: string;
  userId: string;
  workstationId: string;
  /** When the packer scanned or pressed Stop, in milliseconds on this device's clock. */
  createdAt: number;
  /** `sending` until the server proves unreachable; `rejected` if it refuses the command for good. */
  status: 'sending' | 'queued' | 'rejected';
}

export interface ScanEntry extends BaseEntry {
  type: 'scan';
  workstationName: string;
  code: string;
  commandType: CommandType;
  errorCode?: ApiErrorCode;
}

interface StopEntry extends BaseEntry {
  type: 'stop';
}

export type OutboxEntry = ScanEntry | StopEntry;

export type NoticeCause =
  | { type: 'failed'; reason: FailureReason }
  | { type: 'rejected' | 'stop_rejected'; errorCode: ApiErrorCode }
  | { type: 'partial' }
  | { type: 'duplicate' }
  | { type: 'interrupted'; userName: string };

/** A problem with one of a user's scans, shown on every screen until it is dismissed. */
export interface Notice {
  eventId: string;
  userId: string;
  code: string;
  commandType: CommandType;
  cause: NoticeCause;
}
