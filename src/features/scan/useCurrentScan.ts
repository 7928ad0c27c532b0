import { useState } from 'react';

import { type ScanView, selectLatestScan, selectOpenScan } from '@/features/commands/selectors';
import { selectClockOffsetMs } from '@/features/connection/connectionSlice';
import { useAppSelector } from '@/store/hooks';

/** Returns the workstation's latest scan, unless that had ended before the screen opened. */
export function useCurrentScan(): ScanView | null {
  const latestScan = useAppSelector(selectLatestScan);
  const openScan = useAppSelector(selectOpenScan);
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [mountedAt] = useState(Date.now);
  const [lastOpenScanId, setLastOpenScanId] = useState(openScan?.id);
  if (openScan && openScan.id !== lastOpenScanId) setLastOpenScanId(openScan.id);

  const isCurrent =
    latestScan !== null &&
    (latestScan.id === lastOpenScanId || latestScan.scannedAt > mountedAt + clockOffsetMs);
  return isCurrent ? latestScan : openScan;
}
