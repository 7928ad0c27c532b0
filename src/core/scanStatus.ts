import type { ScanStatus } from '../api/types';

const OPEN_STATUSES: readonly ScanStatus[] = ['pending', 'acknowledged', 'recording'];

/** Tells whether a scan with `status` is being recorded, or is about to be. */
export function isOpenStatus(status: ScanStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

export function isFinalStatus(status: ScanStatus): boolean {
  return status === 'saved' || status === 'failed';
}
