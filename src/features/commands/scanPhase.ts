import { isOpenStatus } from '@/core/scanStatus';

import type { ScanView } from './selectors';

/** What the packer is told about a scan. */
export type ScanPhase =
  'queued' | 'pending' | 'recording' | 'stopping' | 'stopped' | 'saved' | 'failed';

export const ENTRY_PHASES = { sending: 'pending', queued: 'queued', rejected: 'failed' } as const;

export function getScanPhase({ entry, event, hasStop }: ScanView): ScanPhase {
  if (entry) return ENTRY_PHASES[entry.status];
  if (hasStop && isOpenStatus(event.status)) return 'stopping';
  return event.status === 'acknowledged' ? 'recording' : event.status;
}
