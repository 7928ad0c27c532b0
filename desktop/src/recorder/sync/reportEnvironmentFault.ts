import type { WorkstationFault } from '@/api/types';

import { Observable } from '../Observable';
import type { Installation } from '../settings';
import { ServerClock } from './ServerClock';
import { ServerConnection } from './ServerConnection';

/** Tells the paired phones why this PC can't record, and fails their scans at once. */
export function reportEnvironmentFault(installation: Installation, fault: WorkstationFault): void {
  const clock = new ServerClock(new Observable(0));
  const connection = new ServerConnection(new Observable(installation), clock);
  connection.connect({
    getState: () => ({ fault, openEventIds: [] }),
    onCommand: ({ eventId }) => {
      connection.api
        .reportStatus({ eventId, status: 'failed', error: 'recorder_error' })
        .catch(console.warn);
    },
  });
}
