import type { CommandType, ScanDetail, ScanEvent } from '@/api/types';

const RETURN_TYPES: readonly CommandType[] = ['return_goods', 'refund'];

/**
 * Returns the scan to show beside `scan`: for a return, the last packing before it; for a packing,
 * the first return after it. Only a scan whose video can be played counts.
 */
export function findCounterpart(
  scan: Pick<ScanDetail, 'commandType' | 'createdAt' | 'occurrences'>,
): ScanEvent | undefined {
  const newestFirst = scan.occurrences.filter(({ videoState }) => videoState === 'available');
  if (RETURN_TYPES.includes(scan.commandType)) {
    return newestFirst.find(
      ({ commandType, createdAt }) => commandType === 'new_packing' && createdAt < scan.createdAt,
    );
  }
  if (scan.commandType !== 'new_packing') return undefined;
  return newestFirst.findLast(
    ({ commandType, createdAt }) =>
      RETURN_TYPES.includes(commandType) && createdAt > scan.createdAt,
  );
}
