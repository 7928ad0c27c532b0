import { createAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '@/api/errors';
import type { ScanEvent } from '@/api/types';
import type { CodeRejection } from '@/core/code';

import type { Notice, OutboxEntry } from './types';

export type ScanRefusal = CodeRejection | 'outbox_full' | 'not_paired';

/** A scan or a Stop has entered the outbox. */
export const commandAdded = createAction<OutboxEntry>('commands/commandAdded');

/** The server has refused a command for good. */
export const commandRejected = createAction<{ entry: OutboxEntry; errorCode: ApiErrorCode }>(
  'commands/commandRejected',
);

/** The user has deleted a scan that the server never confirmed. */
export const outboxScanDiscarded = createAction<{ eventId: string }>(
  'commands/outboxScanDiscarded',
);

/** Copies of scans from any source, in any order. With Orders open, they span the account. */
export const scansReceived = createAction<ScanEvent[]>('commands/scansReceived');

/** A code was not accepted, and nothing was stored. */
export const scanRefused = createAction<{ reason: ScanRefusal }>('commands/scanRefused');

/** A new scan waits in the outbox because the server is unreachable. */
export const scanQueued = createAction('commands/scanQueued');

/** The duplicate verdict for a scan just made at the paired workstation. Once per scan. */
export const scanVerdictReceived = createAction<{ scan: ScanEvent; isOwn: boolean }>(
  'commands/scanVerdictReceived',
);

/** Other people's scans at the paired workstation that happened while this phone was away. */
export const missedScansReceived = createAction<ScanEvent[]>('commands/missedScansReceived');

/**
 * A scan has no video. Dispatched for this user's scans however late, and for other people's scans
 * at the paired workstation as they fail.
 */
export const scanFailed = createAction<{ scan: ScanEvent; isOwn: boolean }>('commands/scanFailed');

/** Another user's `scan` has ended this user's clip. Replaces the verdict of `scan`. */
export const clipInterrupted = createAction<{ scan: ScanEvent; interruptedScan: ScanEvent }>(
  'commands/clipInterrupted',
);

export const noticeAdded = createAction<Notice>('commands/noticeAdded');
