import type { PushBackend, PushService } from './types';

/** The receiving half of a `PushService`: the scans that this device's own desktop makes. */
export function createDesktopScanFeed(
  backend: PushBackend,
): Pick<PushService, 'register' | 'onMessage'> {
  let workstationId: string | null = null;

  return {
    async register(deviceId) {
      workstationId = await backend.fetchPairedWorkstationId(deviceId);
    },
    onMessage: (handler) =>
      backend.onScan((scan) => {
        // While Orders is open, the socket also carries the scans of other workstations.
        if (scan.source === 'desktop' && scan.workstationId === workstationId) {
          handler(scan);
        }
      }),
  };
}
