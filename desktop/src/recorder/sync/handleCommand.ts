import type { RecorderCommand } from '@/api/types';

import type { ClipRecorder } from '../clips/ClipRecorder';
import { getLocalTime } from '../localTime';
import type { ServerClock } from './ServerClock';

/**
 * Applies a phone's scan or Stop. Both describe the whole scan, so a repeated command changes
 * nothing, and a Stop whose scan never arrived still produces the clip.
 */
export function handleCommand(
  command: RecorderCommand,
  recorder: Pick<ClipRecorder, 'record' | 'stop'>,
  clock: Pick<ServerClock, 'toLocalTime'>,
): void {
  const { eventId, workstationId, code, commandType, userName, isDuplicate } = command;
  const toLocalTime = (timestamp: string): number =>
    Math.min(clock.toLocalTime(Date.parse(timestamp)), getLocalTime());

  recorder.record({
    eventId,
    workstationId,
    source: 'mobile',
    code,
    commandType,
    userName,
    isDuplicate,
    scannedAt: toLocalTime(command.scannedAt),
    createdAt: Date.parse(command.scannedAt),
  });
  if (command.stoppedAt) recorder.stop(eventId, toLocalTime(command.stoppedAt));
}
