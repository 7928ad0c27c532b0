import type { ApiErrorCode } from '@/api/errors';
import type { ScanEvent, ScanStatus } from '@/api/types';
import { ENTRY_PHASES } from '@/features/commands/scanPhase';
import type { ScanEntry } from '@/features/commands/types';

/** A scan as these screens show it, whether it is on the server or still in the outbox. */
export interface Order extends Pick<
  ScanEvent,
  | 'id'
  | 'code'
  | 'commandType'
  | 'workstationId'
  | 'workstationName'
  | 'createdAt'
  | 'isDuplicate'
  | 'isPackingMissing'
  | 'failureReason'
  | 'isPartial'
  | 'videoState'
  | 'videoDurationSec'
  | 'thumbnailUrl'
> {
  status: ScanStatus | 'queued';
  /** Why the server refused a scan in the outbox. */
  errorCode?: ApiErrorCode;
}

export function convertEntryToOrder(entry: ScanEntry, clockOffsetMs: number): Order {
  return {
    id: entry.eventId,
    code: entry.code,
    commandType: entry.commandType,
    workstationId: entry.workstationId,
    workstationName: entry.workstationName,
    createdAt: new Date(entry.createdAt + clockOffsetMs).toISOString(),
    status: ENTRY_PHASES[entry.status],
    errorCode: entry.errorCode,
    isDuplicate: false,
    isPackingMissing: false,
    failureReason: null,
    isPartial: false,
    videoState: 'none',
    videoDurationSec: null,
    thumbnailUrl: null,
  };
}
