import { useState } from 'react';

import { type ScanView, selectLatestScan, selectOpenScan } from '@/features/commands/selectors';
import { useAppSelector } from '@/store/hooks';

/** Returns the workstation's latest scan, unless that had ended before the screen opened. */
export function useCurrentScan(): ScanView | null {
  const latestScan = useAppSelector(selectLatestScan);
  const openScan = useAppSelector(selectOpenScan);
  const [endedScanId] = useState(latestScan === openScan ? null : latestScan?.id);
  return latestScan?.id === endedScanId ? openScan : latestScan;
}
